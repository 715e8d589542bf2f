import fc from 'fast-check';

import { addXp, findCurrentLesson } from '@/rules/course-progress';
import { getCourseLevel, getLevelGoal } from '@/rules/level';
import { LEVELS } from '@/types/language';

import { createCourse, createPerfectScores, PROPERTY_OPTIONS } from './support';

/** One lesson a level, of which the first `finishedCount` are finished. */
function createStandings(finishedCount) {
  return LEVELS.map((level, index) => ({ level, isFinished: index < finishedCount }));
}

describe('getCourseLevel', () => {
  test.each([
    [0, 'A1'],
    [1999, 'A1'],
    [2000, 'A2'],
    [4999, 'A2'],
    [5000, 'B1'],
    [9999, 'B1'],
    [10_000, 'B2'],
  ])('with every lesson finished, %i XP is %s', (xp, expected) => {
    expect(getCourseLevel(xp, createStandings(4), 'A1')).toBe(expected);
  });

  test.each([
    [0, 'A1'],
    [1, 'A2'],
    [2, 'B1'],
    [3, 'B2'],
  ])('with ample XP, %i finished levels give %s', (finishedCount, expected) => {
    expect(getCourseLevel(50_000, createStandings(finishedCount), 'A1')).toBe(expected);
  });

  test('never returns a level below the one already earned', () => {
    fc.assert(
      fc.property(fc.nat(12_000), fc.nat(4), fc.nat(3), (xp, finishedCount, earnedIndex) => {
        const level = getCourseLevel(xp, createStandings(finishedCount), LEVELS[earnedIndex]);
        expect(LEVELS.indexOf(level)).toBeGreaterThanOrEqual(earnedIndex);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getLevelGoal', () => {
  test('states the XP and the lessons that are both missing', () => {
    expect(getLevelGoal(3500, createStandings(1), 'A2')).toEqual({
      level: 'B1',
      missingXp: 1500,
      missingLessonCount: 1,
      xpFraction: 0.5,
    });
  });

  test('caps the XP bar when only lessons are missing', () => {
    expect(getLevelGoal(2600, createStandings(0), 'A1')).toMatchObject({
      missingXp: 0,
      xpFraction: 1,
    });
  });

  test('is null at B2', () => {
    expect(getLevelGoal(10_000, createStandings(3), 'B2')).toBeNull();
  });
});

test('a pack update that adds an A1 lesson does not lower the level', () => {
  const { pack, progress } = createCourse({
    progress: { xp: 2500, cefrLevel: 'A2', lessonScores: createPerfectScores('ser') },
  });
  expect(addXp(pack, progress, 10).cefrLevel).toBe('A2');
});

test('the current lesson is the first unfinished one', () => {
  const { pack, progress } = createCourse({
    progress: { lessonScores: createPerfectScores('ser', 'past') },
  });
  expect(findCurrentLesson(pack, progress).id).toBe('estar');
});
