import { applyVerdictToActivity, listDailyXp } from '@/rules/activity';
import { EMPTY_STREAK } from '@/rules/streak';

import { TODAY } from './support';

function applyVerdict(finishesSession, activityDays = [], streak = EMPTY_STREAK) {
  const verdict = { isCorrect: true, xpEarned: 10, finishesSession };
  return applyVerdictToActivity({ streak, activityDays }, verdict, 'es', TODAY);
}

test('an answer in an unfinished session records XP but no activity', () => {
  expect(applyVerdict(false)).toEqual({
    streak: EMPTY_STREAK,
    changedDays: [{ date: TODAY, streakStatus: null, xpByLanguage: { es: 10 } }],
  });
});

test('a finished session makes the day count for the streak', () => {
  expect(applyVerdict(true)).toMatchObject({
    streak: { current: 1 },
    changedDays: [{ streakStatus: 'active' }],
  });
});

test('a later answer on an active day changes only its own language’s XP', () => {
  const day = { date: TODAY, streakStatus: 'active', xpByLanguage: { es: 5, fr: 30 } };
  expect(applyVerdict(false, [day]).changedDays).toEqual([
    { ...day, xpByLanguage: { es: 15, fr: 30 } },
  ]);
});

test('a spent shield marks the missed day and keeps its XP', () => {
  const missedDay = { date: '2027-03-09', streakStatus: null, xpByLanguage: { es: 20 } };
  const streak = { ...EMPTY_STREAK, current: 5, lastActiveDate: '2027-03-08' };
  expect(applyVerdict(true, [missedDay], streak).changedDays).toContainEqual({
    ...missedDay,
    streakStatus: 'shielded',
  });
});

test('daily XP covers each day up to today, with 0 where the language has none', () => {
  const days = [
    { date: '2026-12-29', xpByLanguage: { es: 99 } },
    { date: '2026-12-30', xpByLanguage: { es: 40 } },
    { date: '2027-01-01', xpByLanguage: { fr: 10 } },
    { date: '2035-01-01', xpByLanguage: { es: 99 } },
  ];
  expect(listDailyXp(days, 'es', '2027-01-01', 3)).toEqual([
    { date: '2026-12-30', xp: 40 },
    { date: '2026-12-31', xp: 0 },
    { date: '2027-01-01', xp: 0 },
  ]);
});
