import { waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { isRunningInExpoGo } from 'expo';
import * as ExpoNotifications from 'expo-notifications';

import { createExpoNotifier } from '@/services/ExpoNotifier';
import { describePlatform } from '@/test/phone/support/platform';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(ExpoNotifications);
const notifier = createExpoNotifier();
const subscription = { remove: jest.fn() };
let scheduledRequests;

function setPermission({ granted }) {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  notifications.getPermissionsAsync.mockResolvedValue({ granted });
}

/** The local times at which the scheduled triggers fire on `date`. */
function listFireTimes(date) {
  return scheduledRequests.flatMap(({ trigger }) => {
    if (trigger.type === 'date')
      return date.isSame(trigger.date, 'day') ? [dayjs(trigger.date).format('HH:mm')] : [];
    // Weekday 1 is Sunday.
    if (trigger.type === 'weekly' && trigger.weekday !== date.day() + 1) return [];
    return [date.hour(trigger.hour).minute(trigger.minute).format('HH:mm')];
  });
}

async function subscribeToTaps() {
  const { addNotificationResponseReceivedListener: addListener } = notifications;
  const listener = jest.fn();
  const unsubscribe = notifier.onTap(listener);
  await waitFor(() => expect(addListener).toHaveBeenCalled());
  return { listener, unsubscribe, emitTap: addListener.mock.lastCall[0] };
}

beforeEach(() => {
  scheduledRequests = [];
  setPermission({ granted: true });
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
  notifications.getNotificationChannelAsync.mockResolvedValue(null);
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    scheduledRequests.push(request);
    return 'notification-id';
  });
  notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledRequests = [];
  });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('permission', () => {
  test.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('a prompt that ends with granted=%s is reported as "%s"', async (granted, expected) => {
    setPermission({ granted });

    expect(await notifier.requestPermission()).toBe(expected);
  });

  test.each([true, false])('hasPermission returns %s without a prompt', async (granted) => {
    setPermission({ granted });

    expect(await notifier.hasPermission()).toBe(granted);
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('schedule', () => {
  test('uses one daily wall-clock trigger whose text names no word', async () => {
    await notifier.schedule('08:05');

    expect(scheduledRequests).toEqual([
      {
        content: { title: 'Word of the Day', body: 'A new word is ready when you are.' },
        trigger: { type: 'daily', hour: 8, minute: 5, channelId: 'word-of-the-day' },
      },
    ]);
  });

  test('replaces the previous schedule', async () => {
    await notifier.schedule('08:05', { skipToday: true });
    await notifier.schedule('20:30');

    expect(scheduledRequests).toMatchObject([{ trigger: { hour: 20, minute: 30 } }]);
  });

  test('is empty after cancel', async () => {
    await notifier.schedule('08:05');
    await notifier.cancel();

    expect(scheduledRequests).toEqual([]);
  });

  test('stays within the 64 pending notifications of iOS', async () => {
    await notifier.schedule('20:30', { skipToday: true });

    expect(scheduledRequests.length).toBeLessThan(64);
  });
});

describe.each([
  ['Wednesday', '2027-03-10'],
  ['Saturday', '2027-10-23'],
  ['Sunday', '2027-12-26'],
])('skipToday on a %s', (_weekday, today) => {
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(`${today}T12:00`) });
    await notifier.schedule('20:30', { skipToday: true });
  });

  test('never fires today', () => {
    expect(listFireTimes(dayjs(today))).toEqual([]);
  });

  test('fires once on each of the next 90 days', () => {
    const dates = Array.from({ length: 90 }, (_, index) => dayjs(today).add(index + 1, 'day'));

    expect(dates.map(listFireTimes)).toEqual(Array(90).fill(['20:30']));
  });
});

describe('onTap', () => {
  test('reports nothing on an ordinary launch', async () => {
    const { listener } = await subscribeToTaps();

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the tap that launched the app, and clears it', async () => {
    notifications.getLastNotificationResponse.mockReturnValue({});

    const { listener } = await subscribeToTaps();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('reports each tap on the same repeating notification', async () => {
    const { listener, emitTap } = await subscribeToTaps();
    const response = { notification: { request: { identifier: 'notification-id' } } };

    emitTap(response);
    emitTap(response);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('removes its subscription on unsubscribe', async () => {
    const { unsubscribe } = await subscribeToTaps();

    unsubscribe();

    await waitFor(() => expect(subscription.remove).toHaveBeenCalledTimes(1));
  });
});

describePlatform('android', () => {
  test('creates the channel before it prompts', async () => {
    await notifier.requestPermission();

    const [channelOrder] = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptOrder] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(promptOrder);
  });

  test('creates the channel when it schedules without a prompt', async () => {
    await notifier.schedule('08:05');

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('word-of-the-day', {
      name: 'Word of the Day',
      importance: notifications.AndroidImportance.DEFAULT,
    });
  });

  test('treats a blocked channel as denied permission', async () => {
    notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: notifications.AndroidImportance.NONE,
    });

    expect(await notifier.hasPermission()).toBe(false);
    expect(await notifier.requestPermission()).toBe('denied');
  });

  test('is unavailable in Expo Go', async () => {
    jest.mocked(isRunningInExpoGo).mockReturnValue(true);

    expect(await notifier.requestPermission()).toBe('unavailable');
  });

  test('does not call the library to schedule or cancel in Expo Go', async () => {
    jest.mocked(isRunningInExpoGo).mockReturnValue(true);

    await notifier.schedule('08:05');
    await notifier.cancel();

    expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    expect(notifications.cancelAllScheduledNotificationsAsync).not.toHaveBeenCalled();
  });
});

describePlatform('ios', () => {
  test('requests alerts only', async () => {
    await notifier.requestPermission();

    expect(notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true },
    });
  });

  test('is available in Expo Go', async () => {
    jest.mocked(isRunningInExpoGo).mockReturnValue(true);

    expect(await notifier.requestPermission()).toBe('granted');
  });
});
