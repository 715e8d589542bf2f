import { getSettings } from './support/actions';
import { flushPromises, installTestEnvironment, launchApp, restartApp } from './support/app';

let app;

installTestEnvironment();

beforeEach(async () => {
  app = await launchApp();
  app.services.clock.setTime('2027-03-10T08:00');
});

const getReminderState = () => app.session.reminderStore.getState();
const getLastSchedule = () => app.services.notifier.schedule.mock.lastCall;
const isEnabled = () => getSettings(app).reminder.isEnabled;

function enterForeground(localTime) {
  app.services.clock.setTime(localTime);
  app.services.lifecycle.setForeground(true);
  return flushPromises();
}

test('the reminder is off by default, and start-up requests no permission', () => {
  expect(isEnabled()).toBe(false);
  expect(app.services.notifier.requestPermission).not.toHaveBeenCalled();
  expect(app.services.notifier.schedule).not.toHaveBeenCalled();
});

test.each(['denied', 'unavailable'])('the permission "%s" keeps it off', async (permission) => {
  app.services.notifier.requestPermission.mockResolvedValue(permission);

  await getReminderState().setEnabled(true);

  expect(isEnabled()).toBe(false);
  expect(getReminderState().problem).toBe(permission);
  expect(app.services.notifier.schedule).not.toHaveBeenCalled();
});

test('the foreground event of the permission prompt does not turn the reminder off', async () => {
  app.services.notifier.requestPermission.mockImplementation(async () => {
    await enterForeground('2027-03-10T08:01');
    return 'granted';
  });
  app.services.notifier.cancel.mockClear();

  await getReminderState().setEnabled(true);
  await flushPromises();

  expect(isEnabled()).toBe(true);
  expect(app.services.notifier.cancel).not.toHaveBeenCalled();
});

describe('a reminder enabled at 08:00 for 09:00', () => {
  beforeEach(() => getReminderState().setEnabled(true));

  test('is scheduled from today', () => {
    expect(getLastSchedule()).toEqual(['09:00', { skipToday: false }]);
  });

  test('is scheduled again at launch without a permission request', async () => {
    app = await restartApp(app);

    expect(getLastSchedule()).toEqual(['09:00', { skipToday: false }]);
    expect(app.services.notifier.requestPermission).not.toHaveBeenCalled();
  });

  test('is cancelled when the learner turns it off', async () => {
    app.services.notifier.cancel.mockClear();

    await getReminderState().setEnabled(false);

    expect(isEnabled()).toBe(false);
    expect(app.services.notifier.cancel).toHaveBeenCalledTimes(1);
  });

  test('turns off when the permission is withdrawn', async () => {
    app.services.notifier.hasPermission.mockResolvedValue(false);

    await enterForeground('2027-03-10T08:30');

    expect(isEnabled()).toBe(false);
    expect(getReminderState().problem).toBe('denied');
  });

  test('still fires today when it is moved later before it has fired', async () => {
    await getReminderState().setTime('18:00');

    expect(getLastSchedule()).toEqual(['18:00', { skipToday: false }]);
  });

  describe('and moved to 18:00 after it has fired', () => {
    beforeEach(() => {
      app.services.clock.setTime('2027-03-10T10:00');
      return getReminderState().setTime('18:00');
    });

    test('skips today', () => {
      expect(getLastSchedule()).toEqual(['18:00', { skipToday: true }]);
    });

    test('skips today after a restart', async () => {
      app = await restartApp(app);

      expect(getLastSchedule()).toEqual(['18:00', { skipToday: true }]);
    });

    test('skips today after it is turned off and on', async () => {
      await getReminderState().setEnabled(false);
      app.services.notifier.schedule.mockClear();

      await getReminderState().setEnabled(true);

      expect(getLastSchedule()).toEqual(['18:00', { skipToday: true }]);
    });

    test('returns to the daily schedule the next day', async () => {
      await enterForeground('2027-03-11T08:00');

      expect(getLastSchedule()).toEqual(['18:00', { skipToday: false }]);
    });
  });
});
