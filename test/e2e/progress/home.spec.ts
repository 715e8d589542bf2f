import { getButton, getVisibleText, solveExercises } from '@/dev/app-driver';
import { SAMPLE_PROFILES } from '@/dev/profiles/sample-profiles';
import { expect, test } from '@/test/e2e/support/fixtures';
import {
  advancePastMidnight,
  answerFirstExercise,
  getLesson,
  leaveAndReturnHome,
  NOW,
  returnToForeground,
} from '@/test/e2e/support/progress';

test('Home names both the XP and the lessons that the next level needs', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: { xp: 700, finishedLessonCount: 7 }, now: NOW });

  await expect(getVisibleText(page, '1,300 XP and 13 lessons to A2')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '35');
});

test('a level-up is announced once', async ({ page, launchApp }) => {
  const profile = SAMPLE_PROFILES.nearA2;
  await launchApp({ profile, now: NOW });
  await answerFirstExercise(page, profile.finishedLessonCount);
  await expect(page.getByRole('status')).toContainText('You’ve reached A2');

  await leaveAndReturnHome(page);

  await expect(page.getByRole('status')).toBeHidden();
});

test('a spent shield is announced once', async ({ page, launchApp }) => {
  await launchApp({
    profile: { ...SAMPLE_PROFILES.missedDayWithShield, cardCount: 1, dueCardCount: 1 },
    now: NOW,
  });
  await getButton(page, /^Review/).click();
  await getButton(page, 'Start review').click();
  await solveExercises(page, getLesson(0).exercises.slice(0, 1));
  await getButton(page, 'Back').click();
  await expect(page.getByRole('status')).toContainText('A shield covered Tuesday.');

  await leaveAndReturnHome(page);

  await expect(page.getByRole('status')).toBeHidden();
});

test('cards fall due at midnight while Home is open', async ({ page, launchApp }) => {
  await launchApp({ profile: { cardCount: 1 }, now: NOW });
  await expect(getButton(page, /^Review/)).toContainText('Nothing due');

  await advancePastMidnight(page);

  await expect(getButton(page, /^Review/)).toContainText('1 card due');
});

test('the streak shows 0 on a return from two missed days in the background', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: { streak: { dayCount: 5, daysSinceActive: 0 } }, now: NOW });
  await expect(getVisibleText(page, '5-day streak')).toBeVisible();

  await page.clock.setSystemTime(new Date(2026, 2, 14, 10));
  await returnToForeground(page);

  await expect(getVisibleText(page, '0-day streak')).toBeVisible();
});

test('another language has its own XP and shares the streak', async ({ page, launchApp }) => {
  await launchApp({ profile: { xp: 700, streak: { dayCount: 5, daysSinceActive: 0 } }, now: NOW });

  await getButton(page, 'Spanish, switch language').click();
  await getButton(page, /French/).click();

  await expect(getVisibleText(page, '0 XP')).toBeVisible();
  await expect(getVisibleText(page, '5-day streak')).toBeVisible();
});
