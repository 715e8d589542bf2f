import type { Page } from '@playwright/test';

import { getButton, getVisibleText } from '@/dev/app-driver';
import { SAMPLE_PROFILES } from '@/dev/profiles/sample-profiles';
import { expect, test } from '@/test/e2e/support/fixtures';
import { NOW } from '@/test/e2e/support/progress';
import { enableReminder, readLastNotifierCall } from '@/test/e2e/support/word';

async function deleteAllProgress(page: Page) {
  await getButton(page, /^Delete all progress/).click();
  await getButton(page, 'Delete progress').click();
  await expect(page.getByRole('heading', { name: 'Choose a language', exact: true })).toBeVisible();
}

test.beforeEach(async ({ page, launchApp }) => {
  await launchApp({ profile: { ...SAMPLE_PROFILES.oneWeek, ownsEveryLanguage: true }, now: NOW });
  await getButton(page, 'Settings').click();
});

test('cancelling the confirmation deletes nothing', async ({ page }) => {
  await getButton(page, /^Delete all progress/).click();

  await getButton(page, 'Cancel').click();

  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, '700 XP')).toBeVisible();
});

test('after deletion a language starts with no XP, streak, cards or phrases', async ({ page }) => {
  await deleteAllProgress(page);

  await getButton(page, /Spanish/).click();

  await expect(getVisibleText(page, '0 XP')).toBeVisible();
  await expect(getVisibleText(page, '0-day streak')).toBeVisible();
  await expect(getVisibleText(page, 'Nothing due')).toBeVisible();
  await getButton(page, /^Phrasebook/).click();
  await expect(getVisibleText(page, /^Your phrasebook is empty/)).toBeVisible();
});

test('deletion keeps the owned languages and the restore code', async ({ page }) => {
  await deleteAllProgress(page);

  await getButton(page, /German.*Owned/).click();
  await getButton(page, 'Settings').click();

  await expect(page.getByTestId('restore-code')).toHaveText('TEST-TEST-TEST');
});

test('deletion cancels the reminder', async ({ page }) => {
  await enableReminder(page);

  await deleteAllProgress(page);

  await expect.poll(() => readLastNotifierCall(page)).toBe('cancel');
});
