import {
  countMonthsBetween,
  formatRelativeDate,
  formatTime,
  getMonthStart,
  getWeekStart,
  parseTime,
} from '@/utils/dates';

import { readLocalClocks, TODAY } from './support';

describe.each([
  ['Africa/Cairo', '2027-04-30', ['2027-04-29T21:59Z', '2027-04-29T22:00Z', '2027-04-30T21:00Z']],
  [
    'America/Santiago',
    '2026-09-06',
    ['2026-09-06T03:59Z', '2026-09-06T04:00Z', '2026-09-07T03:00Z'],
  ],
])('in %s, where %s has no midnight', (timeZone, date, instants) => {
  let clocks;
  beforeAll(() => {
    clocks = readLocalClocks(timeZone, instants);
  });

  test('the day starts at 01:00', () => {
    expect(clocks[1]).toMatchObject({ date, time: '01:00' });
  });

  test('the time until tomorrow allows for the 23-hour day', () => {
    expect(clocks.map((clock) => clock.minutesUntilTomorrow)).toEqual([1, 1380, 1440]);
  });

  test('the short day counts as one day of the streak', () => {
    expect(clocks.map(({ streak }) => streak.current)).toEqual([1, 2, 3]);
  });
});

test('the hour that Santiago repeats before midnight belongs to the same day', () => {
  expect(
    readLocalClocks('America/Santiago', ['2026-04-05T02:30Z', '2026-04-05T03:30Z']),
  ).toMatchObject([
    { date: '2026-04-04', time: '23:30', minutesUntilTomorrow: 90 },
    { date: '2026-04-04', time: '23:30', minutesUntilTomorrow: 30 },
  ]);
});

test.each([
  ['2027-01-03', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
])('the week of %s starts on Monday %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});

test('the month after 31 January is February', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});

test('months are counted by the calendar, not by elapsed days', () => {
  expect(countMonthsBetween('2026-12-31', '2027-01-01')).toBe(1);
});

test.each([
  ['2027-03-10', 'Today'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-09', 'Yesterday'],
  ['2027-03-13', '13 Mar'],
  ['2026-12-31', '31 Dec 2026'],
])('%s is shown as "%s" on 10 March 2027', (date, expected) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expected);
});

test('a time is formatted with leading zeros', () => {
  expect(formatTime(0, 5)).toBe('00:05');
});

test('a time is parsed into its hour and minute', () => {
  expect(parseTime('08:09')).toEqual({ hour: 8, minute: 9 });
});
