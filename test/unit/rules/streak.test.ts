import fc from 'fast-check';

import { EMPTY_STREAK, getStreakStatus, recordActivity } from '@/rules/streak';
import { addDays } from '@/utils/dates';

import { PROPERTY_OPTIONS, TODAY } from './support';

function createStreak(lastActiveDate, lastShieldedDate = null) {
  return { ...EMPTY_STREAK, current: 5, longest: 5, lastActiveDate, lastShieldedDate };
}

function recordDates(streak, dates) {
  return dates.reduce((previous, date) => recordActivity(previous, date), streak);
}

test('the first activity starts a streak of 1', () => {
  expect(recordActivity(EMPTY_STREAK, TODAY)).toMatchObject({ current: 1, longest: 1 });
});

test('a second activity on one day adds nothing', () => {
  expect(recordActivity(createStreak(TODAY), TODAY).current).toBe(5);
});

test('the streak still shows on the next day, before any activity', () => {
  expect(getStreakStatus(createStreak('2027-03-09'), TODAY)).toMatchObject({
    dayCount: 5,
    isActiveToday: false,
  });
});

test.each([
  ['a year end', '2026-12-31', '2027-01-01'],
  ['a leap day', '2028-02-29', '2028-03-01'],
  ['the end of a 28-day February', '2027-02-28', '2027-03-01'],
])('consecutive days across %s add 1 with no shield', (_, lastActiveDate, today) => {
  expect(recordActivity(createStreak(lastActiveDate), today)).toMatchObject({
    current: 6,
    shieldsUsed: 0,
  });
});

describe.each([
  ['Monday', '2027-03-07', '2027-03-08', '2027-03-09'],
  ['Tuesday', '2027-03-08', '2027-03-09', '2027-03-10'],
  ['Wednesday', '2027-03-09', '2027-03-10', '2027-03-11'],
  ['Thursday', '2027-03-10', '2027-03-11', '2027-03-12'],
  ['Friday', '2027-03-11', '2027-03-12', '2027-03-13'],
  ['Saturday', '2027-03-12', '2027-03-13', '2027-03-14'],
  ['Sunday', '2027-03-13', '2027-03-14', '2027-03-15'],
])('a missed %s', (_, lastActiveDate, missedDate, today) => {
  test('is covered although the previous week’s shield was spent', () => {
    expect(recordActivity(createStreak(lastActiveDate, '2027-03-06'), today)).toMatchObject({
      current: 6,
      shieldsUsed: 1,
      lastShieldedDate: missedDate,
      hasUnannouncedShield: true,
    });
  });

  test('resets the streak when its own week’s shield was spent', () => {
    expect(recordActivity(createStreak(lastActiveDate, '2027-03-08'), today)).toMatchObject({
      current: 1,
      longest: 5,
      shieldsUsed: 0,
    });
  });
});

describe('the shield', () => {
  test('is not spent until the learner is active again', () => {
    expect(getStreakStatus(createStreak('2027-03-08'), TODAY)).toMatchObject({
      dayCount: 5,
      isAwaitingShield: true,
      hasShieldThisWeek: true,
    });
  });

  test.each([
    ['2027-03-14', false],
    ['2027-03-15', true],
  ])('refills on Monday: available on %s is %s', (today, expected) => {
    expect(getStreakStatus(createStreak(today, '2027-03-09'), today).hasShieldThisWeek).toBe(
      expected,
    );
  });

  test('covers a Sunday and the next Tuesday, which are in different weeks', () => {
    const streak = recordDates(createStreak('2027-03-13'), ['2027-03-15', '2027-03-17']);
    expect(streak).toMatchObject({ current: 7, shieldsUsed: 2 });
  });

  test('does not cover two consecutive days, even in different weeks', () => {
    expect(recordActivity(createStreak('2027-03-13'), '2027-03-16')).toMatchObject({
      current: 1,
      shieldsUsed: 0,
    });
  });

  test('does not refill at a new year in the middle of a week', () => {
    expect(recordActivity(createStreak('2027-01-01', '2026-12-29'), '2027-01-03').current).toBe(1);
  });
});

test('a broken streak shows 0', () => {
  expect(getStreakStatus(createStreak('2027-03-07'), TODAY).dayCount).toBe(0);
});

describe('a flight west', () => {
  test.each(['2027-03-09', '2027-03-08'])('to %s neither adds nor resets', (date) => {
    expect(recordActivity(createStreak(TODAY), date)).toEqual(createStreak(TODAY));
  });

  test('does not count the repeated date twice', () => {
    expect(recordDates(createStreak(TODAY), ['2027-03-09', TODAY, '2027-03-11']).current).toBe(6);
  });
});

describe('a clock that was set far ahead', () => {
  test('does not reset the streak when it is set back', () => {
    expect(recordActivity(createStreak('2035-01-01'), TODAY).current).toBe(5);
  });

  test('does not freeze the streak', () => {
    expect(
      recordDates(createStreak('2035-01-01'), [TODAY, '2027-03-11', '2027-03-12']).current,
    ).toBe(7);
  });
});

test('any history agrees with a reference model that numbers days from a Monday', () => {
  const gapLists = fc.array(fc.constantFrom(1, 1, 1, 2, 2, 3), { maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(gapLists, (gaps) => {
      const firstMonday = '2026-11-30';
      const shieldedWeeks = new Set();
      let streak = recordActivity(EMPTY_STREAK, firstMonday);
      let dayIndex = 0;
      let current = 1;
      let longest = 1;
      for (const gap of gaps) {
        dayIndex += gap;
        const missedWeek = Math.floor((dayIndex - 1) / 7);
        const isShielded = gap === 2 && !shieldedWeeks.has(missedWeek);
        if (isShielded) shieldedWeeks.add(missedWeek);
        current = gap === 1 || isShielded ? current + 1 : 1;
        longest = Math.max(longest, current);
        streak = recordActivity(streak, addDays(firstMonday, dayIndex));
      }
      expect(streak).toMatchObject({ current, longest, shieldsUsed: shieldedWeeks.size });
    }),
    PROPERTY_OPTIONS,
  );
});
