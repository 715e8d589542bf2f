import { systemClock } from '@/services/Clock';

import { AndroidStore } from './support/android-store';
import { installTestEnvironment, launchApp } from './support/app';

installTestEnvironment();

const getToday = (app) => app.session.todayStore.getState().today;

test('the date changes at local midnight while the app is open', async () => {
  jest.setSystemTime(new Date('2027-12-31T23:59:15'));
  const app = await launchApp(new AndroidStore(), { clock: systemClock });

  jest.advanceTimersByTime(44_999);
  expect(getToday(app)).toBe('2027-12-31');

  jest.advanceTimersByTime(1);
  expect(getToday(app)).toBe('2028-01-01');
});

test('the date is read again on a return to the foreground', async () => {
  const app = await launchApp();
  app.services.clock.setTime('2027-03-13T07:00');

  app.services.lifecycle.setForeground(true);

  expect(getToday(app)).toBe('2027-03-13');
});

test('the date follows a clock that is set back, within a minute', async () => {
  const app = await launchApp();
  app.services.clock.setTime('2027-03-09T22:00');

  jest.advanceTimersByTime(60_000);

  expect(getToday(app)).toBe('2027-03-09');
});

test('a closed app runs no timer, also after a foreground event', async () => {
  const app = await launchApp();

  await app.state.closeApp();
  app.services.lifecycle.setForeground(true);

  expect(jest.getTimerCount()).toBe(0);
});
