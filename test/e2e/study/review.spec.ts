import { checkAnswer, getButton, getVisibleText, solveExercises } from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { FIRST_LESSON, NOW } from '@/test/e2e/support/study';

// A sample profile's cards are the pack's first exercises, in order.
const CARD_EXERCISES = FIRST_LESSON.exercises;

test('a new learner has an empty review deck', async ({ page, launchApp }) => {
  await launchApp({ profile: {}, path: '/review' });

  await expect(getVisibleText(page, 'No mistakes to review yet')).toBeVisible();
  await expect(getButton(page, 'Start review')).toBeHidden();
});

test('a review session ends after ten cards', async ({ page, launchApp }) => {
  await launchApp({ profile: { cardCount: 12, dueCardCount: 12 }, path: '/review', now: NOW });
  await expect(getVisibleText(page, '12 cards due')).toBeVisible();

  await getButton(page, 'Start review').click();
  await solveExercises(page, CARD_EXERCISES.slice(0, 10));

  await expect(getVisibleText(page, 'Review done')).toBeVisible();
  await expect(getVisibleText(page, /2 more cards due/)).toBeVisible();
});

test.describe('after a review session with one right and one wrong answer', () => {
  test.beforeEach(async ({ page, launchApp }) => {
    await launchApp({ profile: { cardCount: 2, dueCardCount: 2 }, now: NOW });
    await getButton(page, 'Review 2 cards due').click();
    await getButton(page, 'Start review').click();
    await solveExercises(page, [CARD_EXERCISES[0]]);
    await checkAnswer(page, CARD_EXERCISES[1], 'wrong');
    await getButton(page, 'Continue').click();
  });

  test('the wrong card is due tomorrow and the right card in three days', async ({ page }) => {
    await expect(getVisibleText(page, /___|^Tomorrow$|^\d+ Mar$/)).toHaveText([
      'Ella ___ dentista.',
      'Tomorrow',
      'Yo ___ Ana.',
      '14 Mar',
    ]);
  });

  test('Home shows its XP and the streak', async ({ page }) => {
    await getButton(page, 'Back').click();

    await expect(getVisibleText(page, '2 XP')).toBeVisible();
    await expect(getVisibleText(page, '1-day streak')).toBeVisible();
    await expect(getButton(page, 'Review Nothing due')).toBeVisible();
  });
});
