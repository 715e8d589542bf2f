import type { Locator, Page } from '@playwright/test';

import { getButton, getVisibleText } from '@/dev/app-driver';
import {
  expect,
  getDialog,
  getLearnerMessages,
  OPENING_LINE,
  getReply,
  REPLY_TRANSLATION,
  sendAndWaitForReply,
  setModelTranslation,
  test,
} from '@/test/e2e/support/chat';
import { installVoices } from '@/test/e2e/support/speech';
import { getField } from '@/test/e2e/support/study';

async function longPressBubble(page: Page, bubble: Locator) {
  await bubble.hover();
  await page.mouse.down();
  await getDialog(page, 'This message').waitFor();
  await page.mouse.up();
}

test('a long press copies a reply', async ({ page, openChat }) => {
  await openChat();

  await longPressBubble(page, page.getByTestId('partner-bubble'));
  await getButton(page, 'Copy').click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(OPENING_LINE);
});

test('a long press saves the corrected form of a message to the phrasebook', async ({
  page,
  openChat,
}) => {
  await openChat();
  await sendAndWaitForReply(page, 'Soy Ana. Tengo tres gato.');

  await longPressBubble(page, page.getByTestId('learner-bubble'));
  await getButton(page, 'Save to phrasebook').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/phrasebook');
  await expect(getVisibleText(page, 'Soy Ana. Tengo tres gatos.')).toBeVisible();
});

test('the keyboard can open a message’s actions and play it', async ({ page, openChat }) => {
  const speech = await installVoices(page, ['es-MX']);
  await openChat();
  await sendAndWaitForReply(page, 'Me llamo Ana.');

  await getButton(getLearnerMessages(page), 'Message actions').press('Enter');
  await getButton(getDialog(page, 'This message'), 'Play').press('Enter');

  await expect.poll(speech.listQueuedTexts).toEqual(['Me llamo Ana.']);
});

test('playback of the learner’s own message can be stopped', async ({ page, openChat }) => {
  const speech = await installVoices(page, ['es-MX']);
  await openChat();
  await sendAndWaitForReply(page, 'Me llamo Ana.');
  await longPressBubble(page, page.getByTestId('learner-bubble'));
  await getButton(page, 'Play').click();
  await expect.poll(speech.listQueuedTexts).toEqual(['Me llamo Ana.']);

  await getButton(getLearnerMessages(page), 'Stop').click();

  await expect.poll(speech.listQueuedTexts).toEqual([]);
});

test('a saved Japanese reply keeps its reading, and is found by it', async ({ page, openChat }) => {
  await openChat({ languageCode: 'ja' });
  await getButton(page, 'Message actions').click();
  await getButton(page, 'Save to phrasebook').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/phrasebook');
  await getField(page, 'Search phrases').fill('hajimemashite');

  await expect(getButton(page, /^はじめまして.*hajimemashite/)).toBeVisible();
});

test.describe('the meaning of an untranslated reply', () => {
  test.beforeEach(async ({ page, openChat }) => {
    await openChat();
    await sendAndWaitForReply(page, 'Me llamo Ana.');
    await getButton(getReply(page), 'Message actions').click();
    await getButton(page, 'Save to phrasebook').click();
  });

  test('is filled in on request', async ({ page, modelServer }) => {
    setModelTranslation(modelServer);

    await getButton(page, 'Translate it for me').click();

    await expect(getField(page, 'Meaning')).toHaveValue(REPLY_TRANSLATION);
  });

  test('can still be typed when the request fails', async ({ page, context }) => {
    await context.setOffline(true);

    await getButton(page, 'Translate it for me').click();

    await expect(page.getByRole('alert')).toContainText('You’re offline');
    await expect(getField(page, 'Meaning')).toBeEditable();
  });
});
