import type { Page } from '@playwright/test';

import { getButton } from '@/dev/app-driver';
import {
  expect,
  getReply,
  OPENING_LINE,
  REPLY_TRANSLATION,
  sendAndWaitForReply,
  setModelTranslation,
  test,
} from '@/test/e2e/support/chat';

const REPLY_PARTS = [
  { text: 'Encantado, Ana', gloss: 'delighted, Ana', role: 'expression' },
  { text: 'Vives', gloss: 'do you live', role: 'verb' },
  { text: 'cerca de la librería', gloss: 'near the bookshop', role: 'place' },
];

const getTranslation = (page: Page) => page.getByTestId('translation');
const getParts = (page: Page) =>
  page.getByRole('list', { name: 'Sentence parts' }).getByRole('listitem');

test('a line from the pack is translated and broken down offline', async ({
  page,
  context,
  openChat,
}) => {
  await openChat();
  await context.setOffline(true);

  await getButton(getReply(page, OPENING_LINE), 'Translate').click();
  await getButton(getReply(page, OPENING_LINE), 'Break it down').click();

  await expect(getTranslation(page)).toHaveText("Hi! I'm Diego. What's your name?");
  await expect(getParts(page)).toContainText(['Hola', 'Soy', 'Diego', 'Cómo', 'te llamas']);
});

test.describe('a reply from the model', () => {
  test.beforeEach(async ({ page, modelServer, openChat }) => {
    await openChat();
    await sendAndWaitForReply(page, 'Me llamo Ana.');
    setModelTranslation(modelServer, { parts: REPLY_PARTS });
  });

  test('breaks down into parts, each with its role, text and gloss', async ({ page }) => {
    await getButton(getReply(page), 'Break it down').click();

    await expect(getParts(page)).toHaveCount(3);
    await expect(getParts(page).nth(1)).toHaveText(/verb.*Vives.*do you live/i);
  });

  test('reopens its saved translation and parts offline', async ({ page, context }) => {
    await getButton(getReply(page), 'Translate').click();
    await getTranslation(page).waitFor();
    await getButton(getReply(page), 'Break it down').click();
    await expect(getParts(page)).toHaveCount(3);

    await page.reload();
    await getReply(page).waitFor();
    await context.setOffline(true);
    await getButton(getReply(page), 'Break it down').click();

    await expect(getTranslation(page)).toHaveText(REPLY_TRANSLATION);
    await expect(getParts(page)).toHaveCount(3);
  });

  test('explains a failed translation, and Translate tries again', async ({ page, context }) => {
    await context.setOffline(true);
    await getButton(getReply(page), 'Translate').click();
    await expect(getReply(page).getByRole('alert')).toContainText('You’re offline.');

    await context.setOffline(false);
    await getButton(getReply(page), 'Translate').click();

    await expect(getTranslation(page)).toHaveText(REPLY_TRANSLATION);
    await expect(getReply(page).getByRole('alert')).toBeHidden();
  });
});
