import {
  checkAnswer,
  enterAnswer,
  getButton,
  skipLessonIntro,
  solveExercises,
} from '@/dev/app-driver';
import { startExercises } from '@/test/e2e/support/progress';
import { getAnswerField } from '@/test/e2e/support/study';
import type { ExerciseType } from '@/types/pack';

import type { ScreenStates, StateContext } from './screen-state';

/** A lesson above A1, whose sentences are long enough to wrap. */
const LESSON_INDEX = 40;

async function openLesson({ pack, openPath }: StateContext) {
  const lesson = pack.lessons[LESSON_INDEX];
  await openPath(`/lesson/${lesson.id}`, { profile: { finishedLessonCount: LESSON_INDEX } });
  return lesson;
}

/** Solves the lesson up to its first exercise of `type`, and returns that exercise. */
async function openExercise(context: StateContext, type: ExerciseType) {
  const { exercises } = await openLesson(context);
  const index = exercises.findIndex((exercise) => exercise.type === type);
  await skipLessonIntro(context.page);
  await solveExercises(context.page, exercises.slice(0, index));
  return exercises[index];
}

async function startReview({ page, openPath }: StateContext) {
  await openPath('/review', { profile: { cardCount: 2, dueCardCount: 1 } });
  await getButton(page, 'Start review').click();
}

export const STUDY_STATES: ScreenStates = {
  'lesson-examples': {
    async open(context) {
      await openLesson(context);
      await getButton(context.page, 'See examples').click();
    },
    expectedText: 'Taken apart',
  },
  'lesson-choice': {
    open: async (context) => enterAnswer(context.page, await openExercise(context, 'choice')),
    expectedText: 'Choose the right answer',
  },
  'lesson-note-sheet': {
    async open(context) {
      await openExercise(context, 'choice');
      await getButton(context.page, 'Grammar note').click();
      await getButton(context.page, 'Close').waitFor();
    },
    expectedText: 'Check',
  },
  'lesson-gap': {
    open: (context) => openExercise(context, 'gap'),
    expectedText: 'Fill the gap',
  },
  'lesson-first-gap': {
    async open({ page, pack, openPath }) {
      await openPath('/');
      await startExercises(page);
      await solveExercises(page, pack.lessons[0].exercises.slice(0, 5));
    },
    expectedText: 'Fill the gap',
  },
  'lesson-answer-shown': {
    async open(context) {
      await openExercise(context, 'gap');
      await getButton(context.page, 'Show the answer').click();
    },
    expectedText: 'Right answer',
  },
  'lesson-answer-too-long': {
    async open(context) {
      const { tiles, answers } = await openExercise(context, 'gap');
      if (tiles) await getButton(context.page, 'Type instead').click();
      await getAnswerField(context.page).fill(`${answers[0]} `.repeat(400));
    },
    expectedText: /too long/,
  },
  'lesson-order-correct': {
    open: async (context) => checkAnswer(context.page, await openExercise(context, 'order')),
    expectedText: 'Correct',
  },
  'lesson-translation-wrong': {
    open: async (context) =>
      checkAnswer(context.page, await openExercise(context, 'translate'), 'wrong'),
    expectedText: /^Not quite/,
  },
  'lesson-summary': {
    async open(context) {
      const { page, pack } = context;
      const [firstExercise, ...otherExercises] = pack.lessons[LESSON_INDEX].exercises;
      await openExercise(context, firstExercise.type);
      await checkAnswer(page, firstExercise, 'wrong');
      await getButton(page, 'Continue').click();
      await solveExercises(page, [...otherExercises, firstExercise]);
    },
    expectedText: 'Lesson complete',
  },
  'review-nothing-due': {
    open: ({ openPath }) => openPath('/review', { profile: { cardCount: 12 } }),
    expectedText: 'No cards due today',
  },
  'review-session': { open: startReview, expectedText: 'Check' },
  'review-done': {
    async open(context) {
      await startReview(context);
      await solveExercises(context.page, context.pack.lessons[0].exercises.slice(0, 1));
    },
    expectedText: 'Review done',
  },
};
