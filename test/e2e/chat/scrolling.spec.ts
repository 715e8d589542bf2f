import type { Page } from '@playwright/test';

import { getButton, getVisibleText, sendChatMessage } from '@/dev/app-driver';
import {
  expect,
  getBox,
  getCorrection,
  getLearnerMessages,
  getReply,
  getStreamingReply,
  pauseModelReply,
  sendAndWaitForReply,
  setModelReply,
  test,
} from '@/test/e2e/support/chat';
import { SMALL_PHONE_VIEWPORT } from '@/test/e2e/support/study';

const SAMPLE_CHAT_PATH = '/chat/es-sample-0';
const LONG_REPLY = `Encantado, Ana.${' Vivo cerca de la librería con mi familia.'.repeat(10)}`;
const HALF_REPLY_TOKEN_COUNT = 56;

const getThread = (page: Page) => page.getByTestId('thread');
const getScrollOffset = (page: Page) => getThread(page).evaluate((thread) => thread.scrollTop);

async function scrollUp(page: Page, distance: number) {
  await getThread(page).hover();
  await page.mouse.wheel(0, -distance);
}

test('the thread follows a reply as it grows', async ({ page, modelServer, launchApp }) => {
  await launchApp({ profile: { conversationSizes: [11] }, path: SAMPLE_CHAT_PATH });
  const resumeReply = pauseModelReply(modelServer, LONG_REPLY);

  await sendChatMessage(page, 'Me llamo Ana.');
  await expect(getStreamingReply(page)).toContainText('Encantado');
  await expect(getStreamingReply(page)).toBeInViewport({ ratio: 1 });

  resumeReply();
  await expect(getReply(page, LONG_REPLY)).toBeInViewport({ ratio: 1 });
});

for (const { distance, position } of [
  { distance: 150, position: 'the start of the reply' },
  { distance: 500, position: 'older messages' },
]) {
  test(`the thread holds still during a reply after scrolling up to ${position}`, async ({
    page,
    modelServer,
    launchApp,
  }) => {
    await launchApp({ profile: { conversationSizes: [22] }, path: SAMPLE_CHAT_PATH });
    const resumeReply = pauseModelReply(modelServer, LONG_REPLY, HALF_REPLY_TOKEN_COUNT);
    await sendChatMessage(page, 'Me llamo Ana.');
    await expect(getStreamingReply(page)).toContainText('Encantado');
    await scrollUp(page, distance);
    await expect.poll(() => getScrollOffset(page)).toBe(distance);
    const sentText = getVisibleText(getLearnerMessages(page), 'Me llamo Ana.');
    const boxBeforeReply = await getBox(sentText);

    resumeReply();
    await expect(page.getByRole('log')).toContainText(LONG_REPLY);
    await expect(getStreamingReply(page)).toBeHidden();

    expect(await getBox(sentText)).toEqual(boxBeforeReply);
  });
}

test('sending returns to the latest message', async ({ page, launchApp }) => {
  await launchApp({ profile: { conversationSizes: [22] }, path: SAMPLE_CHAT_PATH });
  await scrollUp(page, 400);
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(200);

  await sendAndWaitForReply(page, 'Me llamo Ana.');

  await expect(getReply(page)).toBeInViewport({ ratio: 1 });
});

test('scrolling up loads earlier messages, back to the start of a long conversation', async ({
  page,
  launchApp,
}) => {
  // 220 messages span several stored pages, of which the chat first loads only the last.
  await launchApp({ profile: { conversationSizes: [220] }, path: SAMPLE_CHAT_PATH });
  const setting = getVisibleText(page, 'A language exchange evening in a bookshop in Guadalajara.');
  await getThread(page).waitFor();
  await expect(setting).toBeHidden();

  await expect(async () => {
    await scrollUp(page, 2000);
    await expect(setting).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
});

test.describe('the cue for a correction that a long reply pushes out of view', () => {
  const getCue = (page: Page) => getButton(page, 'See your correction');

  test.beforeEach(async ({ page, modelServer, openChat }) => {
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await openChat();
    setModelReply(modelServer, { reply: LONG_REPLY });
    await sendAndWaitForReply(page, 'Yo tengo 20 año', LONG_REPLY);
    await getCue(page).waitFor();
  });

  test('scrolls to the correction', async ({ page }) => {
    await expect(getCorrection(page)).not.toBeInViewport({ ratio: 0.5 });

    await getCue(page).click();

    await expect(getCorrection(page)).toBeInViewport({ ratio: 1 });
    await expect(getCue(page)).toBeHidden();
  });

  test('is removed when the thread grows enough to show the correction', async ({ page }) => {
    await page.setViewportSize({ ...SMALL_PHONE_VIEWPORT, height: 1100 });

    await expect(getCue(page)).toBeHidden();
  });
});

test('a correction that is in view gets no cue', async ({ page, openChat }) => {
  await openChat();

  await sendAndWaitForReply(page, 'Yo tengo 20 año');

  await expect(getCorrection(page)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'See your correction')).toBeHidden();
});

test('a long list of conversations stays virtualised beneath an open chat', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: { conversationSizes: Array(200).fill(3) }, path: '/conversations' });

  await getButton(page, /messages$/)
    .first()
    .click();
  await sendAndWaitForReply(page, 'Me llamo Ana.');

  expect(await page.getByLabel(/^Delete /).count()).toBeLessThan(60);
});
