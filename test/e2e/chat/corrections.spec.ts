import type { Page } from '@playwright/test';

import { getButton, getVisibleText } from '@/dev/app-driver';
import {
  expect,
  getCorrection,
  getDialog,
  getReply,
  sendAndWaitForReply,
  setModelReply,
  test,
} from '@/test/e2e/support/chat';

function getMarkedText(page: Page, side: 'before' | 'after') {
  return getCorrection(page).getByTestId(`text-${side}`).getByTestId('marked-text');
}

test.describe('a Spanish correction', () => {
  test.beforeEach(async ({ page, modelServer, openChat }) => {
    await openChat();
    setModelReply(modelServer, {
      correction: {
        original: 'Tengo tres gato en casa.',
        corrected: 'Tengo tres gatos en casa.',
        reason: 'More than one cat needs the plural.',
        lessonId: 'es-plurals',
      },
    });
    await sendAndWaitForReply(page, 'Tengo tres gato en casa.');
  });

  test('shows both forms and the reason, with only the changed word marked', async ({ page }) => {
    await expect(getCorrection(page)).toContainText('Tengo tres gato en casa.');
    await expect(getCorrection(page)).toContainText('Tengo tres gatos en casa.');
    await expect(getCorrection(page)).toContainText('More than one cat needs the plural.');
    await expect(getMarkedText(page, 'before')).toHaveText(['gato']);
    await expect(getMarkedText(page, 'after')).toHaveText(['gatos']);
  });

  test('opens its lesson’s grammar note over the chat with "Why?"', async ({ page }) => {
    await getButton(page, 'Why?').click();

    const sheet = getDialog(page, 'Making nouns plural');
    await expect(sheet.frameLocator('iframe').locator('body')).toContainText('plural');
    await getButton(sheet, 'Close').click();
    await expect(sheet).toBeHidden();
    await expect(getCorrection(page)).toBeVisible();
  });

  test('becomes a review card with "Practise this"', async ({ page }) => {
    await getButton(page, 'Practise this').click();
    await expect(getCorrection(page)).toContainText('In your review deck');

    await page.goto('/review');

    await expect(getVisibleText(page, 'Tengo tres gato en casa.')).toBeVisible();
  });

  test('stays dismissed after a reload', async ({ page }) => {
    await getButton(page, 'Dismiss correction').click();
    await expect(getCorrection(page)).toBeHidden();

    await page.reload();

    await expect(getReply(page)).toBeVisible();
    await expect(getCorrection(page)).toBeHidden();
  });
});

for (const { languageCode, unit, original, corrected, removed, added } of [
  {
    languageCode: 'ja',
    unit: 'character',
    original: '水が飲みます。',
    corrected: '水を飲みます。',
    removed: 'が',
    added: 'を',
  },
  {
    languageCode: 'ar',
    unit: 'word',
    original: 'هي طالب في الجامعة',
    corrected: 'هي طالبة في الجامعة',
    removed: 'طالب',
    added: 'طالبة',
  },
]) {
  test(`a correction in "${languageCode}" marks the changed ${unit}`, async ({
    page,
    modelServer,
    openChat,
  }) => {
    await openChat({ languageCode });
    setModelReply(modelServer, { correction: { original, corrected, reason: 'Wrong form.' } });

    await sendAndWaitForReply(page, original);

    await expect(getMarkedText(page, 'before')).toHaveText([removed]);
    await expect(getMarkedText(page, 'after')).toHaveText([added]);
  });
}
