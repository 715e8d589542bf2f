import type { Page } from '@playwright/test';

import { getButton, getVisibleText } from '@/dev/app-driver';
import { DEV_SETTINGS_KEY, type DevSettings } from '@/dev/dev-settings';
import { expect, test } from '@/test/e2e/support/fixtures';
import {
  pressDevPanelButton,
  readStorage,
  returnToForeground,
  writeStoredText,
} from '@/test/e2e/support/progress';
import {
  enableReminder,
  getReminderSwitch,
  getWordCard,
  readLastNotifierCall,
  readNotifierCalls,
} from '@/test/e2e/support/word';

const DENIED_MESSAGE = 'Reminders are off in system settings';

/** Changes the permission outside the app, as system settings do, then returns to the app. */
async function changeSystemPermission(
  page: Page,
  notificationPermission: DevSettings['notificationPermission'],
) {
  const devSettings = JSON.parse((await readStorage(page))[DEV_SETTINGS_KEY]!);
  await writeStoredText(
    page,
    DEV_SETTINGS_KEY,
    JSON.stringify({ ...devSettings, notificationPermission }),
  );
  await returnToForeground(page);
}

/** Picks 18:30, starting from the Evening preset of 19:00. */
async function pickEveningTime(page: Page) {
  await getButton(page, /^Reminder time/).click();
  await page.getByRole('radio', { name: 'Evening' }).click();
  await getButton(page, 'Previous hour').click();
  await getButton(page, 'Next 5 minutes').click({ clickCount: 6 });
  await getButton(page, 'Set').click();
}

test.beforeEach(({ launchApp }) =>
  launchApp({ profile: {}, now: new Date(2026, 2, 11, 7), path: '/settings' }),
);

test('permission is requested only when the reminder is switched on', async ({ page }) => {
  await expect(getReminderSwitch(page)).not.toBeChecked();
  expect(await readNotifierCalls(page)).not.toContain('requestPermission');

  await enableReminder(page);

  expect((await readNotifierCalls(page)).slice(-2)).toEqual([
    'requestPermission',
    'schedule 09:00',
  ]);
});

test('switching the reminder off cancels it', async ({ page }) => {
  await enableReminder(page);

  await getReminderSwitch(page).click();

  await expect(getReminderSwitch(page)).not.toBeChecked();
  expect(await readLastNotifierCall(page)).toBe('cancel');
});

test('a new time reschedules the reminder', async ({ page }) => {
  await enableReminder(page);

  await pickEveningTime(page);

  await expect(getButton(page, /^Reminder time/)).toContainText('18:30');
  expect(await readLastNotifierCall(page)).toBe('schedule 18:30');
});

test('a time moved later after today’s reminder fired starts tomorrow', async ({ page }) => {
  await enableReminder(page);
  await page.clock.setSystemTime(new Date(2026, 2, 11, 12));

  await pickEveningTime(page);

  await expect.poll(() => readLastNotifierCall(page)).toBe('schedule 18:30 from tomorrow');
});

test('permission withdrawn in system settings turns the toggle off', async ({ page }) => {
  await enableReminder(page);

  await changeSystemPermission(page, 'denied');

  await expect(getReminderSwitch(page)).not.toBeChecked();
  await expect(getVisibleText(page, DENIED_MESSAGE)).toBeVisible();
});

test('the denial message opens system settings', async ({ page }) => {
  await changeSystemPermission(page, 'denied');
  await getReminderSwitch(page).click();

  await getButton(page, 'Open settings').click();

  await expect.poll(() => readNotifierCalls(page)).toContain('openSystemSettings');
});

test('the denial message goes once permission is granted in system settings', async ({ page }) => {
  await changeSystemPermission(page, 'denied');
  await getReminderSwitch(page).click();
  await expect(getVisibleText(page, DENIED_MESSAGE)).toBeVisible();

  await changeSystemPermission(page, 'granted');

  await expect(getVisibleText(page, DENIED_MESSAGE)).toBeHidden();
});

test('tapping the reminder opens today’s word', async ({ page }) => {
  await enableReminder(page);

  await pressDevPanelButton(page, 'Tap the reminder');

  await expect(getVisibleText(page, 'Wednesday, 11 March')).toBeVisible();
  await expect(getWordCard(page)).toBeVisible();
});
