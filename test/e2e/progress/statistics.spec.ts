import { getButton, getVisibleText } from '@/dev/app-driver';
import { SAMPLE_PROFILES } from '@/dev/profiles/sample-profiles';
import { expect, test } from '@/test/e2e/support/fixtures';
import {
  APP_CLOSED_PATH,
  getCourseLevel,
  getLesson,
  NOW,
  updateProfileValue,
  writeProfileValue,
} from '@/test/e2e/support/progress';

const CHART_NAME = /^XP in the last 30 days/;

test('a new learner sees an empty chart and what will fill the grammar map', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: {}, now: NOW, path: '/progress' });

  await expect(page.getByRole('img', { name: CHART_NAME })).toHaveAccessibleName(
    'XP in the last 30 days. No XP yet.',
  );
  await expect(page.getByRole('status')).toContainText('Finish a lesson');
});

test('a long grammar map expands to every point studied', async ({ page, launchApp }) => {
  await launchApp({ profile: SAMPLE_PROFILES.threeMonths, now: NOW, path: '/progress' });

  await getButton(page, 'Show all 38').click();

  await expect(getButton(page, /(Solid|Shaky)$/)).toHaveCount(38);
});

test.describe('with a history', () => {
  const solidLesson = getLesson(0);
  const shakyLesson = getLesson(1);

  test.beforeEach(async ({ page, launchApp }) => {
    await launchApp({
      profile: { xp: 690, streak: { dayCount: 2, daysSinceActive: 1 } },
      now: NOW,
      path: APP_CLOSED_PATH,
    });
    await writeProfileValue(page, 'activity/0', [
      { date: '2026-02-09', streakStatus: 'active', xpByLanguage: { es: 500 } },
      { date: '2026-02-10', streakStatus: 'active', xpByLanguage: { es: 40 } },
      { date: '2026-03-08', streakStatus: 'active', xpByLanguage: { es: 120, fr: 15 } },
      { date: '2026-03-09', streakStatus: 'shielded', xpByLanguage: {} },
      { date: '2026-03-10', streakStatus: 'active', xpByLanguage: { es: 30 } },
    ]);
    await updateProfileValue(page, 'streak', { longest: 9, shieldsUsed: 3 });
    await updateProfileValue(page, 'progress/es', {
      lessonScores: {
        [solidLesson.id]: { correct: 12, total: 12 },
        [shakyLesson.id]: { correct: 6, total: 12 },
      },
    });
    await page.goto('/progress');
  });

  test('the summary shows the level, both streaks and the shields used', async ({ page }) => {
    await expect(getCourseLevel(page)).toHaveText('A1');
    await expect(getVisibleText(page, /^2 days\s*Current streak$/)).toBeVisible();
    await expect(getVisibleText(page, /^9 days\s*Longest streak$/)).toBeVisible();
    await expect(getVisibleText(page, /^3\s*Shields used$/)).toBeVisible();
  });

  test('a screen reader gets the last 30 days of this language from the chart', async ({
    page,
  }) => {
    await expect(page.getByRole('img', { name: CHART_NAME })).toHaveAccessibleName(
      'XP in the last 30 days. Tue 10 Feb: 40 XP. Sun 8 Mar: 120 XP. Tue 10 Mar: 30 XP.',
    );
  });

  test('tapping a bar shows that day’s XP', async ({ page }) => {
    await page.getByRole('img', { name: CHART_NAME }).locator('div').nth(26).click();

    await expect(getVisibleText(page, 'Sun 8 Mar: 120 XP')).toBeVisible();
  });

  test('the chart’s days can be stepped through with buttons', async ({ page }) => {
    await expect(getButton(page, 'Next day')).toBeDisabled();

    await getButton(page, 'Previous day').click();

    await expect(getVisibleText(page, 'Tue 10 Mar: 30 XP')).toBeVisible();
  });

  test('the calendar tells studied, shielded and missed days apart', async ({ page }) => {
    for (const name of ['7 March', '8 March, studied', '9 March, covered by a shield']) {
      await expect(page.getByRole('img', { name, exact: true })).toBeVisible();
    }
  });

  test('the calendar goes back as far as the first month studied', async ({ page }) => {
    await getButton(page, 'Previous month').click();

    await expect(page.getByRole('img', { name: '9 February, studied' })).toBeVisible();
    await expect(getButton(page, 'Previous month')).toBeDisabled();
  });

  test('the grammar map marks each point, weakest first', async ({ page }) => {
    await expect(getButton(page, /first try/)).toHaveText([
      /50% first try.*Shaky/,
      /100% first try.*Solid/,
    ]);
  });

  test('the weakest grammar point is one tap from its lesson', async ({ page }) => {
    await getButton(page, /Shaky$/).click();

    await expect(page).toHaveURL(`/lesson/${shakyLesson.id}`);
    await expect(getButton(page, 'See examples')).toBeVisible();
  });
});
