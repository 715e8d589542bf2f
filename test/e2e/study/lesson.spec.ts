import {
  checkAnswer,
  finishLesson,
  getButton,
  getVisibleText,
  skipLessonIntro,
  solveExercises,
} from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { FIRST_LESSON, getPrompt, getVerdict, NOW } from '@/test/e2e/support/study';

const [FIRST_EXERCISE, ...LATER_EXERCISES] = FIRST_LESSON.exercises;

test.beforeEach(async ({ page, launchApp }) => {
  await launchApp({ profile: {}, now: NOW });
  await expect(getButton(page, 'Start lesson')).toBeVisible();
});

test('a lesson finished offline is saved and opens the next lesson', async ({ page, context }) => {
  await context.setOffline(true);

  await getButton(page, 'Start lesson').click();
  await finishLesson(page, FIRST_LESSON);
  await expect(getVisibleText(page, '120 XP earned')).toBeVisible();
  await getButton(page, 'Course map').click();
  await expect(getButton(page, 'Masculine and feminine nouns Available')).toBeVisible();

  // The web build needs the network to reload its bundle.
  await context.setOffline(false);
  await page.reload();
  await expect(getButton(page, /^Saying who you are with “ser” Completed/)).toBeVisible();
});

test('the summary leads to the next lesson', async ({ page }) => {
  await getButton(page, 'Start lesson').click();
  await finishLesson(page, FIRST_LESSON);

  await getButton(page, 'Next lesson').click();

  await expect(getVisibleText(page, 'A1 · Lesson 2')).toBeVisible();
});

test.describe('an open lesson', () => {
  test.beforeEach(({ page }) => getButton(page, 'Start lesson').click());

  test('starts with its grammar note, cultural tip and parsed examples', async ({ page }) => {
    const note = page.getByTitle('Grammar note').contentFrame();
    await expect(note.getByRole('row', { name: 'yo soy I am' })).toBeVisible();
    await expect(note.getByRole('complementary')).toContainText('In Mexico, say usted');

    await getButton(page, 'See examples').click();

    await expect(
      page.getByRole('list', { name: 'Sentence parts' }).first().getByRole('listitem'),
    ).toHaveText(['Subject Yo I', 'Verb soy am', 'Description estudiante. student'], {
      useInnerText: true,
    });
  });

  test('keeps the selected answer while the grammar note is reopened', async ({ page }) => {
    await skipLessonIntro(page);
    await page.getByRole('radio', { name: 'soy' }).click();

    await getButton(page, 'Grammar note').click();
    await expect(page.getByTitle('Grammar note').contentFrame().getByRole('table')).toBeVisible();
    await getButton(page, 'Close').click();

    await expect(page.getByRole('radio', { name: 'soy' })).toBeChecked();
  });

  test('resumes at the next exercise after an app restart', async ({ page }) => {
    await skipLessonIntro(page);
    await solveExercises(page, FIRST_LESSON.exercises.slice(0, 2));

    await page.goto('/');
    await expect(getVisibleText(page, '20 XP')).toBeVisible();
    await getButton(page, 'Resume lesson').click();

    await expect(getVisibleText(page, '2 of 12 done')).toBeVisible();
    await expect(getPrompt(page)).toContainText('Usted ___ de Chile.');
  });

  test('repeats an exercise missed before leaving at its end, as a retry', async ({ page }) => {
    await skipLessonIntro(page);
    await checkAnswer(page, FIRST_EXERCISE, 'wrong');
    await getButton(page, 'Back').click();

    await getButton(page, 'Resume lesson').click();
    await solveExercises(page, LATER_EXERCISES);
    await checkAnswer(page, FIRST_EXERCISE);

    await expect(getVerdict(page)).toContainText('+5 XP');
    await getButton(page, 'Continue').click();
    await expect(getVisibleText(page, '115 XP earned')).toBeVisible();
    await expect(getVisibleText(page, '11 of 12 right first time')).toBeVisible();
  });
});
