import fc from 'fast-check';

import { gradeLessonAnswer } from '@/rules/grading';
import { countSolved, findNextExercise, getAttempt } from '@/rules/lesson-attempt';

import {
  createCard,
  createCourse,
  createPerfectScores,
  createSubmission,
  PROPERTY_OPTIONS,
  TIMESTAMP,
} from './support';

/** Submits `answers` in order to the first lesson, and returns the result of each. */
function submitAnswers(answers, course = createCourse()) {
  const [lesson] = course.pack.lessons;
  let { progress } = course;
  return answers.map((typed) => {
    const { id } = findNextExercise(lesson, getAttempt(progress, lesson.id));
    const result = gradeLessonAnswer({ ...course, progress }, lesson, id, createSubmission(typed));
    progress = result.progress;
    return { ...result, exerciseId: id };
  });
}

describe('XP', () => {
  test('is 0 for a mistake, 10 for a first try and 5 for a retry', () => {
    const results = submitAnswers(['no', 'sí', 'sí', 'no', 'sí']);
    expect(results.map(({ verdict }) => verdict.xpEarned)).toEqual([0, 10, 10, 0, 5]);
  });

  test('is added to the progress answer by answer', () => {
    expect(submitAnswers(['sí', 'sí']).map(({ progress }) => progress.xp)).toEqual([10, 20]);
  });

  test('is earned again in a replay', () => {
    expect(submitAnswers(Array(6).fill('sí')).at(-1).progress.xp).toBe(60);
  });

  test('totals the verdicts of any sequence of answers', () => {
    const sequences = fc.array(fc.constantFrom('sí', 'no'), { minLength: 1, maxLength: 30 });
    fc.assert(
      fc.property(sequences, (answers) => {
        const results = submitAnswers(answers);
        const totalXp = results.reduce((sum, { verdict }) => sum + verdict.xpEarned, 0);
        expect(results.at(-1).progress.xp).toBe(totalXp);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['A2', ['ser', 'estar']],
    ['A1', ['ser']],
  ])('reaching 2,000 gives %s when %j are finished', (cefrLevel, lessonIds) => {
    const course = createCourse({
      progress: { xp: 1990, lessonScores: createPerfectScores(...lessonIds) },
    });
    expect(submitAnswers(['sí'], course)[0].progress).toMatchObject({ xp: 2000, cefrLevel });
  });
});

describe('an attempt', () => {
  test('repeats missed exercises at the end until each is answered correctly', () => {
    const results = submitAnswers(['no', 'no', 'sí', 'no', 'sí', 'sí']);
    expect(results.map(({ exerciseId }) => exerciseId).join(' ')).toBe(
      'ser-1 ser-2 ser-3 ser-1 ser-2 ser-1',
    );
  });

  test('finishes only when every exercise is solved', () => {
    const results = submitAnswers(['sí', 'sí', 'no', 'sí']);
    expect(results.map(({ verdict }) => verdict.finishesSession)).toEqual([
      false,
      false,
      false,
      true,
    ]);
  });

  test('does not count a missed exercise as solved', () => {
    const { progress } = submitAnswers(['no', 'no', 'sí', 'sí']).at(-1);
    expect(countSolved(getAttempt(progress, 'ser'))).toBe(2);
  });

  test('ends with a result that scores first tries only', () => {
    expect(submitAnswers(['no', 'sí', 'sí', 'sí']).at(-1).verdict.lessonResult).toEqual({
      id: 'new-id',
      lessonId: 'ser',
      completedAt: TIMESTAMP,
      correct: 2,
      total: 3,
      xpEarned: 25,
    });
  });

  test('raises the level with the answer that finishes the last A1 lesson', () => {
    const course = createCourse({
      progress: { xp: 3000, lessonScores: createPerfectScores('estar') },
    });
    const results = submitAnswers(['sí', 'sí', 'sí'], course);
    expect(results.map(({ progress }) => progress.cefrLevel)).toEqual(['A1', 'A1', 'A2']);
  });

  test('ignores a second submission of the same exercise', () => {
    const course = createCourse({ progress: submitAnswers(['sí'])[0].progress });
    const [lesson] = course.pack.lessons;
    expect(gradeLessonAnswer(course, lesson, 'ser-1', createSubmission('sí'))).toBeNull();
  });
});

describe('the mistake card', () => {
  test('is created by a wrong answer, due tomorrow', () => {
    expect(submitAnswers(['si'])[0].card).toEqual(
      createCard({ id: 'new-id', userAnswer: 'si', dueDate: '2027-03-11' }),
    );
  });

  test('is not advanced by the retry within the lesson', () => {
    expect(submitAnswers(['no', 'sí', 'sí', 'sí']).at(-1).card).toBeUndefined();
  });

  test.each([
    ['reset', false],
    ['revived', true],
  ])('is %s by a new mistake, under its own id', (_, isRetired) => {
    const cards = [createCard({ intervalDays: 30, lapses: 2, isRetired })];
    expect(submitAnswers(['no'], createCourse({ cards }))[0].card).toMatchObject({
      id: 'card',
      intervalDays: 1,
      dueDate: '2027-03-11',
      lapses: 3,
      isRetired: false,
    });
  });
});
