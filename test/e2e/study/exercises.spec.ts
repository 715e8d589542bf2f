import type { Page } from '@playwright/test';

import { enterAnswer, getButton, skipLessonIntro, solveExercises } from '@/dev/app-driver';
import { readPack } from '@/scripts/read-pack';
import { expect, test } from '@/test/e2e/support/fixtures';
import { getAnswerField, getVerdict, SMALL_PHONE_VIEWPORT } from '@/test/e2e/support/study';
import type { ExerciseType } from '@/types/pack';

/** From Home, solves the first lesson up to its first exercise of `type`, and returns that one. */
async function openExercise(page: Page, languageCode: string, type: ExerciseType) {
  const { exercises } = readPack(languageCode).lessons[0];
  const index = exercises.findIndex((exercise) => exercise.type === type);
  await getButton(page, 'Start lesson').click();
  await skipLessonIntro(page);
  await solveExercises(page, exercises.slice(0, index));
  return exercises[index];
}

test.describe('a typed exercise whose answer is "são"', () => {
  test.beforeEach(async ({ page, launchApp }) => {
    await launchApp({ profile: {}, languageCode: 'pt' });
    await openExercise(page, 'pt', 'gap');
  });

  test('names a missing accent and marks its word', async ({ page }) => {
    await getAnswerField(page).fill('sao');
    await page.keyboard.press('Enter');

    await expect(getVerdict(page)).toContainText('Not quite: check the accents');
    await expect(getVerdict(page).getByTestId('marked-text')).toHaveText(['sao', 'são']);
  });

  test('inserts a special letter at the caret', async ({ page }) => {
    await getAnswerField(page).pressSequentially('so');
    await page.keyboard.press('ArrowLeft');

    await getButton(page, 'Insert ã').click();

    await expect(getAnswerField(page)).toHaveValue('são');
  });

  test('clips the last visible special letter to show that the row scrolls', async ({ page }) => {
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);

    await expect(getButton(page, 'Insert ó')).not.toBeInViewport({ ratio: 0.6 });
    await expect(getButton(page, 'Insert ó')).toBeInViewport({ ratio: 0.4 });
  });
});

test('tapping a placed tile returns it to the bank', async ({ page, launchApp }) => {
  await launchApp({ profile: {} });
  await enterAnswer(page, await openExercise(page, 'es', 'order'));
  const answerArea = page.getByRole('group', { name: 'Your answer' });

  await getButton(answerArea, 'es').click();

  await expect(answerArea.getByRole('button')).toHaveText(['ella', 'de', 'México']);
  await expect(getButton(page.getByRole('group', { name: 'Tiles' }), 'es')).toBeEnabled();
});

test('Arabic tiles are placed from right to left', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, languageCode: 'ar' });

  await enterAnswer(page, await openExercise(page, 'ar', 'order'));

  const placedTiles = page.getByRole('group', { name: 'Your answer' }).getByRole('button');
  await expect(placedTiles).toHaveCount(3);
  const [firstX, secondX, thirdX] = await placedTiles.evaluateAll((tiles) =>
    tiles.map((tile) => tile.getBoundingClientRect().x),
  );
  expect(firstX).toBeGreaterThan(secondX);
  expect(secondX).toBeGreaterThan(thirdX);
});

test('a learner with a Japanese keyboard can type instead of using tiles', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: {}, languageCode: 'ja' });
  await openExercise(page, 'ja', 'gap');

  await getButton(page, 'Type instead').click();
  await getAnswerField(page).fill('し');
  await getButton(page, 'Check').click();

  await expect(getVerdict(page)).toContainText('Correct');
});
