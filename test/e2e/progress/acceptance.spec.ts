import { getVisibleText } from '@/dev/app-driver';
import { SAMPLE_PROFILES } from '@/dev/profiles/sample-profiles';
import { expect, test } from '@/test/e2e/support/fixtures';
import {
  answerFirstExercise,
  finishFirstLesson,
  getCourseLevel,
  NOW,
} from '@/test/e2e/support/progress';

test('check 2: reaching 2,000 XP with all of A1 finished shows A2', async ({ page, launchApp }) => {
  const profile = SAMPLE_PROFILES.nearA2;
  await launchApp({ profile, now: NOW });
  await expect(getCourseLevel(page)).toHaveText('A1');

  await answerFirstExercise(page, profile.finishedLessonCount);

  await expect(getVisibleText(page, '2,000 XP')).toBeVisible();
  await expect(getCourseLevel(page)).toHaveText('A2');
});

test('check 2: reaching 2,000 XP with A1 lessons left stays A1', async ({ page, launchApp }) => {
  const profile = SAMPLE_PROFILES.nearA2WithLessonsLeft;
  await launchApp({ profile, now: NOW });

  await answerFirstExercise(page, profile.finishedLessonCount);

  await expect(getVisibleText(page, '2,000 XP')).toBeVisible();
  await expect(getCourseLevel(page)).toHaveText('A1');
  await expect(getVisibleText(page, '5 lessons to A2')).toBeVisible();
});

test('check 4: a lesson after one missed day spends the shield and extends the streak', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: SAMPLE_PROFILES.missedDayWithShield, now: NOW });
  await expect(getVisibleText(page, '5-day streak')).toBeVisible();
  await expect(getVisibleText(page, 'Shield ready')).toBeVisible();

  await finishFirstLesson(page);

  await expect(getVisibleText(page, 'Shield used')).toBeVisible();
  await expect(getVisibleText(page, '6-day streak')).toBeVisible();
});

test('check 5: a lesson after one missed day with no shield restarts the streak at 1', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: SAMPLE_PROFILES.missedDayWithoutShield, now: NOW });
  await expect(getVisibleText(page, '0-day streak')).toBeVisible();

  await finishFirstLesson(page);

  await expect(getVisibleText(page, 'Done for today')).toBeVisible();
  await expect(getVisibleText(page, '1-day streak')).toBeVisible();
});
