import { getButton, getVisibleText } from '@/dev/app-driver';
import { SAMPLE_PROFILES } from '@/dev/profiles/sample-profiles';
import { getField } from '@/test/e2e/support/study';
import { getReminderSwitch } from '@/test/e2e/support/word';

import type { ScreenStates } from './screen-state';

export const SETTINGS_STATES: ScreenStates = {
  'settings-time-picker': {
    async open({ page, openPath }) {
      await openPath('/settings');
      await getButton(page, /^Reminder time/).click();
    },
    expectedText: 'Set',
  },
  'settings-reminder-denied': {
    async open({ page, openPath }) {
      await openPath('/settings', { devSettings: { notificationPermission: 'denied' } });
      await getReminderSwitch(page).click();
    },
    expectedText: 'Open settings',
  },
  'settings-delete-dialog': {
    async open({ page, openPath }) {
      await openPath('/settings');
      await getButton(page, /^Delete all progress/).click();
    },
    expectedText: 'Delete all progress?',
  },
  'settings-transfer-cut-off': {
    async open({ page, openPath }) {
      await openPath('/settings/transfer');
      await getField(page, 'Transfer text').fill(`VERBENA:1:1a2b3c4d:${'aB3+'.repeat(200)}`);
      await getButton(page, 'Import').click();
    },
    expectedText: /cut off/,
  },
  'settings-transfer-import-dialog': {
    async open({ page, openPath }) {
      await openPath('/settings/transfer', { profile: SAMPLE_PROFILES.threeMonths });
      await getButton(page, 'Copy transfer text').click();
      await getVisibleText(page, 'Copied').waitFor();
      await getButton(page, 'Import from clipboard').click();
    },
    expectedText: 'Replace this phone’s progress?',
  },
};
