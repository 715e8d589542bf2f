import { getVisibleText } from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { NOW } from '@/test/e2e/support/progress';
import { getReminderSwitch, readNotifierCalls } from '@/test/e2e/support/word';

for (const path of ['/word', '/settings']) {
  test(`check 12: denied permission turns the toggle off and shows the message, on ${path}`, async ({
    page,
    launchApp,
  }) => {
    await launchApp({
      profile: { historyDayCount: 1 },
      now: NOW,
      path,
      devSettings: { notificationPermission: 'denied' },
    });

    await getReminderSwitch(page).click();

    await expect(getVisibleText(page, 'Reminders are off in system settings')).toBeInViewport({
      ratio: 1,
    });
    await expect(getReminderSwitch(page)).not.toBeChecked();
    expect(await readNotifierCalls(page)).not.toContainEqual(expect.stringMatching(/^schedule/));
  });
}
