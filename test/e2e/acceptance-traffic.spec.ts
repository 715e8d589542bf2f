import type { BrowserContext, Page } from '@playwright/test';

import {
  checkAnswer,
  getButton,
  getVisibleText,
  sendChatMessage,
  skipLessonIntro,
  solveExercises,
} from '@/dev/app-driver';
import { OWNER_IDENTITY } from '@/dev/test-identity';
import { readPack } from '@/scripts/read-pack';
import { expect, test } from '@/test/e2e/support/fixtures';
import { finishCheckout, openCheckout, submitRestoreCode } from '@/test/e2e/support/purchase';
import { installVoices } from '@/test/e2e/support/speech';

const FIRST_DAY = new Date(2026, 2, 11, 12);
const SECOND_DAY = new Date(2026, 2, 12, 12);
const [MISSED_EXERCISE, ...OTHER_EXERCISES] = readPack('es').lessons[0].exercises;

/**
 * Records the requests and WebSockets of every page in `context`, except downloads from the app's
 * origin. Returns a function that drains the record into a list of distinct URLs without queries.
 */
function recordTraffic(context: BrowserContext, appOrigin: string | undefined) {
  const urls: string[] = [];
  const recordSockets = (page: Page) => page.on('websocket', (socket) => urls.push(socket.url()));

  context.pages().forEach(recordSockets);
  context.on('page', recordSockets);
  context.on('request', (request) => {
    const { origin, pathname } = new URL(request.url());
    if (origin !== appOrigin || request.method() !== 'GET') urls.push(origin + pathname);
  });
  return () => [...new Set(urls.splice(0))];
}

async function visitLocalFeatures(page: Page) {
  await getButton(page, 'Start lesson').click();
  await skipLessonIntro(page);
  await checkAnswer(page, MISSED_EXERCISE, 'wrong');
  await getButton(page, 'Continue').click();
  await solveExercises(page, [...OTHER_EXERCISES, MISSED_EXERCISE]);
  await getButton(page, 'Course map').click();
  await getButton(page, 'Back').click();

  await page.clock.setSystemTime(SECOND_DAY);
  await page.goto('/');
  await getButton(page, /^Review/).click();
  await getButton(page, 'Start review').click();
  await solveExercises(page, [MISSED_EXERCISE]);
  await getButton(page, 'Back').click();

  await getButton(page, /^Word of the Day/).click();
  await getButton(page, 'Play word').click();
  await getButton(page, /^Save to phrasebook/).click();
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Phrasebook/).click();
  await page.getByRole('textbox', { name: 'Search phrases' }).fill('a');
  await getButton(page, 'Back').click();

  await getButton(page, /^Progress/).click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Settings').click();
  await getButton(page, /^Move to a new phone/).click();
  await getButton(page, 'Copy transfer text').click();
  await expect(getVisibleText(page, 'Copied')).toBeVisible();
}

test('a whole journey contacts only the app’s backend, and only for chat and purchases', async ({
  page,
  context,
  baseURL,
  backend,
  modelServer,
  launchApp,
}) => {
  test.slow();
  const drainUrls = recordTraffic(context, baseURL);
  const toFunctionUrl = (name: string) => `${backend.functionsUrl}/${name}`;
  await installVoices(page, ['es-MX']);

  await test.step('local features send nothing', async () => {
    await launchApp({ now: FIRST_DAY });
    await getButton(page, /^Spanish/).click();
    await visitLocalFeatures(page);

    expect(drainUrls()).toEqual([]);
  });

  await test.step('a chat calls chatReply and translate', async () => {
    await page.goto('/practice');
    await getButton(page, /^Free chat/).click();
    modelServer.answerWith(() => ({ content: { reply: 'Me alegro.' } }));
    await sendChatMessage(page, 'Estoy bien.');
    const reply = page.getByTestId('partner-message').filter({ hasText: 'Me alegro.' });
    await expect(reply).toBeVisible();
    modelServer.answerWith(() => ({ content: { translation: 'I am glad.' } }));
    await getButton(reply, 'Translate').click();
    await expect(reply).toContainText('I am glad.');
    await getButton(page, 'Finish').click();
    await getButton(page, 'Done').click();

    expect(drainUrls()).toEqual(['chatReply', 'translate'].map(toFunctionUrl));
  });

  await test.step('a purchase calls startPurchase, the checkout and purchaseStatus', async () => {
    await page.goto('/languages');
    await getButton(page, /^German/).click();
    await finishCheckout(await openCheckout(page), 'Pay');
    await getButton(page, 'Learn German').click();
    await expect(getButton(page, 'German, switch language')).toBeVisible();

    expect(drainUrls().sort()).toEqual(
      ['checkout', 'purchaseStatus', 'startPurchase'].map(toFunctionUrl),
    );
  });

  await test.step('a restore calls restore', async () => {
    await getButton(page, 'Settings').click();
    await submitRestoreCode(page, OWNER_IDENTITY.restoreCode);
    await getButton(page, 'See your languages').click();

    expect(drainUrls()).toEqual([toFunctionUrl('restore')]);
  });

  await test.step('a restart, a language with its own typeface and a deletion send nothing', async () => {
    await page.goto('/languages');
    await getButton(page, /^Japanese/).click();
    await getButton(page, 'Settings').click();
    await getButton(page, /^Delete all progress/).click();
    await getButton(page, 'Delete progress').click();
    await expect(getVisibleText(page, 'Choose a language')).toBeVisible();

    expect(drainUrls()).toEqual([]);
  });
});
