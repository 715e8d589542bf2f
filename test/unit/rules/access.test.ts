import { getLanguage, LANGUAGES } from '@/content/languages';
import { getLessonAccess, getOwnershipState, isUnlocked } from '@/rules/access';

import { createCourse, createPerfectScores, TIMESTAMP } from './support';

const OWNED = { de: { state: 'owned', ownedAt: TIMESTAMP } };
const PENDING = { de: { state: 'pending', paymentId: 'payment', checkoutUrl: '' } };

/** The access to each of the first three lessons. */
function listAccess(code, ownership, finishedIds) {
  const course = createCourse({
    code,
    progress: { lessonScores: createPerfectScores(...finishedIds) },
  });
  return course.pack.lessons
    .slice(0, 3)
    .map((lesson) => getLessonAccess(course, lesson, ownership));
}

test('only Spanish and French are unlocked on a fresh install', () => {
  const unlocked = LANGUAGES.filter((language) => isUnlocked(language, {}));
  expect(unlocked.map(({ code }) => code)).toEqual(['es', 'fr']);
});

test.each([
  ['es', 'free', {}],
  ['de', 'locked', {}],
  ['de', 'pending', PENDING],
  ['de', 'owned', OWNED],
  ['it', 'locked', OWNED],
])('%s is %s with the ownership %j', (code, expected, ownership) => {
  expect(getOwnershipState(getLanguage(code), ownership)).toBe(expected);
});

test.each([
  ['a free', 'es', {}],
  ['an owned', 'de', OWNED],
])('the lessons of %s language open in order', (_, code, ownership) => {
  expect(listAccess(code, ownership, ['ser'])).toEqual([
    'completed',
    'available',
    'needs-previous-lesson',
  ]);
});

test.each([
  ['locked', {}],
  ['pending', PENDING],
])('a %s language offers only its first lesson', (_, ownership) => {
  expect(listAccess('de', ownership, [])).toEqual([
    'available',
    'needs-purchase',
    'needs-purchase',
  ]);
});

test('imported progress does not open the lessons of a locked language', () => {
  expect(listAccess('de', {}, ['ser', 'estar'])).toEqual([
    'completed',
    'needs-purchase',
    'needs-purchase',
  ]);
});

test('a lesson inserted by a pack update does not lock a finished one', () => {
  expect(listAccess('es', {}, ['ser', 'past'])).toEqual(['completed', 'available', 'completed']);
});

test('a lesson inserted by a pack update does not lock one in progress', () => {
  const attempts = { past: { firstTryIds: ['past-1'], retriedIds: [], missedIds: [] } };
  const course = createCourse({ progress: { attempts } });
  expect(getLessonAccess(course, course.pack.lessons[2], {})).toBe('available');
});
