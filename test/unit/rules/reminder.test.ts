import { changeReminder, mustSkipToday } from '@/rules/reminder';
import { DEFAULT_SETTINGS } from '@/types/settings';

import { TODAY } from './support';

const DAILY_AT_NINE = {
  isEnabled: true,
  time: '09:00',
  firstFireDate: '2027-03-01',
  lastFireDate: null,
};

test.each([
  ['08:59', '2027-03-10'],
  ['09:00', '2027-03-11'],
])('a 09:00 reminder enabled at %s first fires on %s', (timeNow, expected) => {
  const reminder = changeReminder(DEFAULT_SETTINGS.reminder, { isEnabled: true }, TODAY, timeNow);
  expect(reminder.firstFireDate).toBe(expected);
});

describe('after today’s reminder has fired', () => {
  const movedLater = changeReminder(DAILY_AT_NINE, { time: '18:00' }, TODAY, '10:00');

  test('moving it later skips today', () => {
    expect(mustSkipToday(movedLater, TODAY, '10:00')).toBe(true);
  });

  test('moving it a second time still skips today', () => {
    const reminder = changeReminder(movedLater, { time: '20:00' }, TODAY, '11:00');
    expect(mustSkipToday(reminder, TODAY, '11:00')).toBe(true);
  });

  test('disabling it and enabling it for later skips today', () => {
    const disabled = changeReminder(DAILY_AT_NINE, { isEnabled: false }, TODAY, '10:00');
    const reminder = changeReminder(disabled, { isEnabled: true, time: '18:00' }, TODAY, '10:05');
    expect(mustSkipToday(reminder, TODAY, '10:05')).toBe(true);
  });

  test('tomorrow is not skipped', () => {
    expect(mustSkipToday(movedLater, '2027-03-11', '08:00')).toBe(false);
  });
});

test('moving the reminder before it has fired keeps today’s', () => {
  const reminder = changeReminder(DAILY_AT_NINE, { time: '18:00' }, TODAY, '08:00');
  expect(mustSkipToday(reminder, TODAY, '08:00')).toBe(false);
});

test('a reminder enabled after its time has not fired, so a later time fires today', () => {
  const enabled = changeReminder(DEFAULT_SETTINGS.reminder, { isEnabled: true }, TODAY, '10:00');
  const reminder = changeReminder(enabled, { time: '18:00' }, TODAY, '10:01');
  expect(mustSkipToday(reminder, TODAY, '10:01')).toBe(false);
});
