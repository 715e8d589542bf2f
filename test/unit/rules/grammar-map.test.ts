import { adjustCorrectionCount } from '@/rules/course-progress';
import { listFocusLessonIds, listGrammarPoints } from '@/rules/grammar-map';

import { createCard, createCourse, createPerfectScores } from './support';

const createScore = (correct) => ({ correct, total: 12 });

test('the map is empty before any study', () => {
  expect(listGrammarPoints(createCourse())).toEqual([]);
});

test.each([
  ['one miss leaves a point solid', 11, [], 0, false],
  ['low accuracy makes a point shaky', 6, [], 0, true],
  ['repeated lapses make a point shaky', 11, [createCard({ lapses: 3 })], 0, true],
  [
    'a retired card’s lapses do not count',
    11,
    [createCard({ lapses: 3, isRetired: true })],
    0,
    false,
  ],
  ['repeated chat corrections make a point shaky', 12, [], 2, true],
])('%s', (_, correct, cards, correctionCount, isShaky) => {
  const progress = {
    lessonScores: { ser: createScore(correct) },
    correctionCounts: { ser: correctionCount },
  };
  expect(listGrammarPoints(createCourse({ progress, cards }))).toMatchObject([{ isShaky }]);
});

test('a point met only in chat is shaky and has no accuracy', () => {
  const course = createCourse({ progress: { correctionCounts: { past: 1 } } });
  expect(listGrammarPoints(course)).toMatchObject([{ accuracyPercent: null, isShaky: true }]);
});

test('the focus is the three weakest points, weakest first', () => {
  const lessonScores = {
    ser: createScore(10),
    estar: createScore(4),
    past: createScore(11),
    future: createScore(7),
  };
  expect(listFocusLessonIds(createCourse({ progress: { lessonScores } }))).toEqual([
    'estar',
    'future',
    'ser',
  ]);
});

test('a faultless point is never a focus', () => {
  const course = createCourse({ progress: { lessonScores: createPerfectScores('ser') } });
  expect(listFocusLessonIds(course)).toEqual([]);
});

test('dismissing a correction never makes its count negative', () => {
  expect(adjustCorrectionCount(createCourse().progress, 'ser', -1).correctionCounts).toEqual({
    ser: 0,
  });
});
