import type { Locator, Page } from '@playwright/test';

import { listAnswerTiles } from '@/rules/exercise-display';
import { getLanguageCodeOfId } from '@/rules/pack-lookup';
import type { Exercise, Lesson } from '@/types/pack';

// What a learner does on screen, shared by the browser tests and the benchmark.

/** A string must be the whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens lower in the stack stay in the page, hidden, so text is looked for among visible elements. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Enters an answer without checking it, using tiles wherever the exercise has them. */
export async function enterAnswer(
  page: Page,
  exercise: Exercise,
  outcome: 'right' | 'wrong' = 'right',
): Promise<void> {
  const options = exercise.options ?? exercise.tiles;
  if (!options) {
    return page
      .getByRole('textbox', { name: /^Your answer/ })
      .fill(outcome === 'right' ? (exercise.answers[0] ?? '') : 'xyz');
  }
  if (exercise.type === 'choice') {
    // The pack lists the right option first.
    return page
      .getByRole('radio', { name: options[outcome === 'right' ? 0 : 1], exact: true })
      .click();
  }
  const bank = page.getByRole('group', { name: 'Tiles' });
  const answerTiles = listAnswerTiles(
    exercise,
    exercise.answers[0] ?? '',
    getLanguageCodeOfId(exercise.id),
  );
  for (const tile of outcome === 'right' ? answerTiles : options.slice(-1)) {
    await getButton(bank, tile).first().click();
  }
}

export async function checkAnswer(
  page: Page,
  exercise: Exercise,
  outcome: 'right' | 'wrong' = 'right',
): Promise<void> {
  await enterAnswer(page, exercise, outcome);
  await getButton(page, 'Check').click();
  await getVisibleText(page, outcome === 'right' ? 'Correct' : /^Not quite/).waitFor();
}

export async function skipLessonIntro(page: Page): Promise<void> {
  await getButton(page, 'See examples').click();
  await getButton(page, 'Start exercises').click();
}

export async function solveExercises(page: Page, exercises: Exercise[]): Promise<void> {
  for (const exercise of exercises) {
    await checkAnswer(page, exercise);
    await getButton(page, 'Continue').click();
  }
}

/** Plays the open lesson from its grammar note to its summary. */
export async function finishLesson(page: Page, lesson: Lesson): Promise<void> {
  await skipLessonIntro(page);
  await solveExercises(page, lesson.exercises);
  await getVisibleText(page, 'Lesson complete').waitFor();
}

export async function sendChatMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}
