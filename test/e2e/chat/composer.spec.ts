import { getButton, getVisibleText } from '@/dev/app-driver';
import {
  expect,
  getBubbles,
  getLearnerMessages,
  getMessageField,
  getReply,
  OPENING_LINE,
  REPLY,
  startScenario,
  test,
} from '@/test/e2e/support/chat';

test.beforeEach(({ openChat }) => openChat());

test('a draft stays with its conversation after leaving and reloading', async ({ page }) => {
  await getMessageField(page).fill('Me llamo');
  await getButton(page, 'Back').click();
  await startScenario(page, 'At the café');
  await expect(getMessageField(page)).toHaveValue('');

  await page.goto('/practice');
  await startScenario(page, 'Meeting someone new');

  await expect(getMessageField(page)).toHaveValue('Me llamo');
});

test('a double tap on Send sends one message', async ({ page, modelServer }) => {
  await getMessageField(page).fill('Me llamo Ana.');

  await getButton(page, 'Send').dblclick();

  await expect(getReply(page)).toBeVisible();
  await expect(getBubbles(page)).toHaveText([REPLY, 'Me llamo Ana.', OPENING_LINE]);
  expect(modelServer.requests).toHaveLength(1);
});

test('Enter sends only after the input method has finished composing', async ({
  page,
  context,
}) => {
  const devTools = await context.newCDPSession(page);
  await getMessageField(page).focus();

  await devTools.send('Input.imeSetComposition', {
    text: 'Si',
    selectionStart: 2,
    selectionEnd: 2,
  });
  await devTools.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter' });
  await devTools.send('Input.insertText', { text: 'Sí' });
  await page.keyboard.press('Enter');

  await expect(getBubbles(page)).toHaveText([REPLY, 'Sí', OPENING_LINE]);
  await expect(getMessageField(page)).toHaveValue('');
});

test('the length counter appears only near the limit', async ({ page }) => {
  await getMessageField(page).fill('a'.repeat(480));
  await expect(getVisibleText(page, '480 / 500')).toBeVisible();

  await getMessageField(page).fill('a'.repeat(100));
  await expect(getVisibleText(page, /\/ 500$/)).toBeHidden();
});

test('a message of 501 characters is neither sent nor truncated', async ({ page }) => {
  await getMessageField(page).fill('a'.repeat(501));

  await page.keyboard.press('Enter');

  await expect(getVisibleText(page, /1 character/)).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(getMessageField(page)).toHaveValue('a'.repeat(501));
  await expect(getLearnerMessages(page)).toHaveCount(0);
});
