import { getButton, getVisibleText } from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import {
  buyLanguage,
  getLanguageRow,
  readRestoreCode,
  submitRestoreCode,
} from '@/test/e2e/support/purchase';

test('check 9: a paid checkout makes German Owned and opens its lessons', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: { finishedLessonCount: 1 }, languageCode: 'de', path: '/course' });
  const paywalledLessons = getButton(page, /in the full course$/);
  await expect(paywalledLessons.first()).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'German, switch language').click();

  await buyLanguage(page, 'German');

  await getButton(page, 'Back').click();
  await expect(getLanguageRow(page, 'German')).toContainText('Owned');
  await getLanguageRow(page, 'German').click();
  await getButton(page, 'Course map').click();
  await expect(getButton(page, /Available$/)).toBeVisible();
  await expect(paywalledLessons).toHaveCount(0);
  await getButton(page, /Available$/).click();
  await expect(getButton(page, 'See examples')).toBeVisible();
});

test('check 10: the restore code unlocks the owned languages on a second device', async ({
  page,
  secondDevice,
  launchApp,
}) => {
  await launchApp({ profile: {}, path: '/languages' });
  await buyLanguage(page, 'German');
  await launchApp({ page: secondDevice });

  await submitRestoreCode(secondDevice, await readRestoreCode(page));

  await expect(getVisibleText(secondDevice, 'Now yours on this device: German.')).toBeVisible();
  await getButton(secondDevice, 'See your languages').click();
  await expect(getLanguageRow(secondDevice, 'German')).toContainText('Owned');
  await expect(getLanguageRow(secondDevice, 'Italian')).toContainText('Locked');
});
