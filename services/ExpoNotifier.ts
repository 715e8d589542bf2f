import dayjs from 'dayjs';
import { isRunningInExpoGo } from 'expo';
import type * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { runInBackground } from '@/utils/async';
import { parseTime, type LocalTime } from '@/utils/dates';

import type { Notifier } from './Notifier';

type NotificationsModule = typeof ExpoNotifications;
type Trigger = ExpoNotifications.SchedulableNotificationTriggerInput;

const CHANNEL_ID = 'word-of-the-day';
/** Names no word, so that a repeating notification cannot go stale. */
const CONTENT = { title: 'Word of the Day', body: 'A new word is ready when you are.' };
const DATED_WEEK_COUNT = 12;

/** Resolves to null on the web, which cannot schedule, and in Android's Expo Go, where the import throws. */
async function loadModule(): Promise<NotificationsModule | null> {
  if (Platform.OS === 'web' || (Platform.OS === 'android' && isRunningInExpoGo())) return null;
  return import('expo-notifications');
}

/** Leaves an existing channel's settings as the learner chose them. */
async function ensureChannel(notifications: NotificationsModule): Promise<void> {
  if (Platform.OS !== 'android') return;
  await notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: CONTENT.title,
    importance: notifications.AndroidImportance.DEFAULT,
  });
}

/** Android can turn off one channel while the app's permission stays granted. */
async function isChannelBlocked(notifications: NotificationsModule): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === notifications.AndroidImportance.NONE;
}

/**
 * A daily trigger cannot start tomorrow. Weekly triggers cover the other six weekdays and dated ones
 * cover today's weekday, until the app is next in the foreground and restores the daily trigger.
 */
function createTriggersFromTomorrow(
  notifications: NotificationsModule,
  time: LocalTime,
): Trigger[] {
  const { WEEKLY, DATE } = notifications.SchedulableTriggerInputTypes;
  const { hour, minute } = parseTime(time);
  const skippedTime = dayjs().hour(hour).minute(minute).startOf('minute');
  const weeklyTriggers = [1, 2, 3, 4, 5, 6].map((dayOffset): Trigger => {
    // expo-notifications numbers weekdays from 1 (Sunday); dayjs numbers them from 0.
    const weekday = skippedTime.add(dayOffset, 'day').day() + 1;
    return { type: WEEKLY, weekday, hour, minute, channelId: CHANNEL_ID };
  });
  const datedTriggers = Array.from({ length: DATED_WEEK_COUNT }, (_, index): Trigger => ({
    type: DATE,
    date: skippedTime.add(index + 1, 'week').toDate(),
    channelId: CHANNEL_ID,
  }));
  return [...weeklyTriggers, ...datedTriggers];
}

async function listenForTaps(
  listener: () => void,
): Promise<ExpoNotifications.EventSubscription | undefined> {
  const notifications = await loadModule();
  if (!notifications) return undefined;
  const handleTap = (): void => {
    notifications.clearLastNotificationResponse();
    listener();
  };
  if (notifications.getLastNotificationResponse()) handleTap();
  return notifications.addNotificationResponseReceivedListener(handleTap);
}

export function createExpoNotifier(): Notifier {
  return {
    async requestPermission() {
      const notifications = await loadModule();
      if (!notifications) return 'unavailable';
      // Android 13 shows its prompt only once a channel exists.
      await ensureChannel(notifications);
      const { granted } = await notifications.requestPermissionsAsync({
        ios: { allowAlert: true },
      });
      return granted && !(await isChannelBlocked(notifications)) ? 'granted' : 'denied';
    },

    async hasPermission() {
      const notifications = await loadModule();
      if (!notifications) return false;
      const { granted } = await notifications.getPermissionsAsync();
      return granted && !(await isChannelBlocked(notifications));
    },

    async schedule(time, options) {
      const notifications = await loadModule();
      if (!notifications) return;
      const dailyTrigger: Trigger = {
        type: notifications.SchedulableTriggerInputTypes.DAILY,
        ...parseTime(time),
        channelId: CHANNEL_ID,
      };
      const triggers = options?.skipToday
        ? createTriggersFromTomorrow(notifications, time)
        : [dailyTrigger];
      // A restored backup can enable the reminder on a device where `requestPermission` never ran.
      await ensureChannel(notifications);
      await notifications.cancelAllScheduledNotificationsAsync();
      for (const trigger of triggers) {
        await notifications.scheduleNotificationAsync({ content: CONTENT, trigger });
      }
    },

    async cancel() {
      await (await loadModule())?.cancelAllScheduledNotificationsAsync();
    },

    openSystemSettings: () => Linking.openSettings(),

    onTap(listener) {
      const subscribing = listenForTaps(listener);
      runInBackground('Listening for reminder taps', subscribing);
      return () =>
        runInBackground(
          'Removing the reminder listener',
          subscribing.then((subscription) => subscription?.remove()),
        );
    },
  };
}
