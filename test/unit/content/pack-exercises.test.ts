import { LANGUAGES } from '@/content/languages';
import { isCorrectAnswer } from '@/rules/answers';
import { createProgress } from '@/rules/course-progress';
import { gradeLessonAnswer } from '@/rules/grading';
import { shuffleOptions } from '@/rules/option-order';
import { joinWords } from '@/rules/orthography';

import { readGeneratedPack } from './support';

const SUBMISSION = { today: '2027-03-10', timestamp: '2027-03-10T12:00:00.000Z', newId: 'new-id' };

const getTiles = (exercise) => (exercise.type === 'order' ? exercise.options : exercise.tiles);
const listIds = (exercises) => exercises.map(({ id }) => id);

describe.each(LANGUAGES)('$englishName', ({ code, readingAid }) => {
  const { lessons } = readGeneratedPack(code);
  const exercises = lessons.flatMap((lesson) => lesson.exercises);
  const tileExercises = exercises.filter(getTiles);
  const isAccepted = (tiles, { answers }) => isCorrectAnswer(joinWords(tiles, code), answers, code);

  /** A pack lists an answer's tiles in order, then the spare ones. Empty if no prefix is accepted. */
  function findAnswerTiles(exercise) {
    const tiles = getTiles(exercise);
    const lastIndex = tiles.findLastIndex((_, index) =>
      isAccepted(tiles.slice(0, index + 1), exercise),
    );
    return tiles.slice(0, lastIndex + 1);
  }

  test('every accepted answer passes', () => {
    const rejected = exercises
      .flatMap(({ answers }) => answers)
      .filter((answer) => !isCorrectAnswer(answer, [answer], code));
    expect(rejected).toEqual([]);
  });

  test('every shown answer passes in decomposed capitals', () => {
    const rejected = exercises.filter(
      ({ answers }) =>
        !isCorrectAnswer(answers[0].toLocaleUpperCase(code).normalize('NFD'), answers, code),
    );
    expect(listIds(rejected)).toEqual([]);
  });

  test('exactly one option of every choice passes', () => {
    const faulty = exercises
      .filter(({ type }) => type === 'choice')
      .filter(
        (exercise) =>
          exercise.options.filter((option) => isAccepted([option], exercise)).length !== 1,
      );
    expect(listIds(faulty)).toEqual([]);
  });

  test('every set of tiles can make an accepted answer', () => {
    expect(
      listIds(tileExercises.filter((exercise) => findAnswerTiles(exercise).length === 0)),
    ).toEqual([]);
  });

  test('no shuffled tiles begin with an accepted answer of several tiles', () => {
    const faulty = tileExercises.filter((exercise) => {
      const shuffled = shuffleOptions(exercise, code, 'seed');
      return shuffled.some(
        (_, index) => index > 0 && isAccepted(shuffled.slice(0, index + 1), exercise),
      );
    });
    expect(listIds(faulty)).toEqual([]);
  });

  test('no shuffled tiles spell an answer once the spare ones are skipped', () => {
    const faulty = tileExercises.filter((exercise) => {
      const answerTiles = findAnswerTiles(exercise);
      const shuffled = shuffleOptions(exercise, code, 'seed').filter((tile) =>
        answerTiles.includes(tile),
      );
      const acceptsEveryOrder =
        answerTiles.length <= 2 && isAccepted(answerTiles.toReversed(), exercise);
      return !acceptsEveryOrder && isAccepted(shuffled, exercise);
    });
    expect(listIds(faulty)).toEqual([]);
  });

  if (readingAid) {
    test('every exercise up to A2 can be answered without a keyboard', () => {
      const faulty = lessons
        .filter(({ level }) => level === 'A1' || level === 'A2')
        .flatMap((lesson) => lesson.exercises)
        .filter(({ options, tiles }) => !options && !tiles);
      expect(listIds(faulty)).toEqual([]);
    });
  }
});

/** Finishes every lesson once, missing the first `missCount` exercises of each on the first try. */
function finishCourse(pack, missCount) {
  let progress = createProgress(SUBMISSION.timestamp);
  for (const lesson of pack.lessons) {
    const missed = lesson.exercises.slice(0, missCount);
    const submissions = [
      ...missed.map(({ id }) => [id, 'wrong answer']),
      ...[...lesson.exercises.slice(missCount), ...missed].map(({ id, answers }) => [
        id,
        answers[0],
      ]),
    ];
    for (const [id, typed] of submissions) {
      progress = gradeLessonAnswer({ pack, progress, cards: [] }, lesson, id, {
        ...SUBMISSION,
        typed,
      }).progress;
    }
  }
  return progress;
}

test.each(['es', 'fr'])(
  'finishing %s with three misses a lesson reaches B2 with no replay',
  (code) => {
    expect(finishCourse(readGeneratedPack(code), 3).cefrLevel).toBe('B2');
  },
);
