import { checkAnswer, getButton, getVisibleText, solveExercises } from '@/dev/app-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { startExercises } from '@/test/e2e/support/progress';
import { installVoices } from '@/test/e2e/support/speech';
import { FIRST_LESSON, getAnswerField, getVerdict } from '@/test/e2e/support/study';

test.describe('Show the answer', () => {
  const [expectedAnswer] = FIRST_LESSON.exercises[4].answers;

  test.beforeEach(async ({ page, launchApp }) => {
    await launchApp({ profile: {} });
    await startExercises(page);
    await solveExercises(page, FIRST_LESSON.exercises.slice(0, 4));
  });

  test('gives the right answer without any typing', async ({ page }) => {
    await getButton(page, 'Show the answer').click();

    await expect(getVerdict(page).getByTestId('text-after')).toContainText(expectedAnswer);
    await expect(getButton(page, 'Continue')).toBeEnabled();
  });

  test('counts as a mistake, whatever was typed', async ({ page }) => {
    await getAnswerField(page).fill(expectedAnswer);

    await getButton(page, 'Show the answer').click();
    await getVerdict(page).waitFor();
    await getButton(page, 'Back').click();

    await expect(getVisibleText(page, '40 XP')).toBeVisible();
    await getButton(page, /^Review/).click();
    await expect(getVisibleText(page, 'Tomorrow')).toHaveCount(1);
  });
});

test('a verdict plays the whole sentence, with the right answer in its gap', async ({
  page,
  launchApp,
}) => {
  const [exercise] = FIRST_LESSON.exercises;
  const speechEngine = await installVoices(page, ['es-MX']);
  await launchApp({ profile: {} });
  await startExercises(page);
  await checkAnswer(page, exercise, 'wrong');

  await getButton(page, 'Play the answer').click();

  await expect.poll(speechEngine.listQueuedTexts).toEqual([exercise.prompt.replace('___', 'soy')]);
});
