import { createStore, type StoreApi } from 'zustand';

import { changeReminder, mustSkipToday } from '@/rules/reminder';
import type { Reminder, ReminderPermission } from '@/types/settings';
import { createTaskQueue } from '@/utils/async';
import { toLocalDate, toLocalTime, type LocalTime } from '@/utils/dates';

import type { SettingsStore } from './settings-store';
import type { StoreContext } from './store-context';

export interface ReminderState {
  /** Why the reminder is off against the learner's wish. */
  problem: Exclude<ReminderPermission, 'granted'> | null;
  setEnabled(isEnabled: boolean): Promise<void>;
  setTime(time: LocalTime): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Re-arms the reminder for the current time zone, or turns it off if permission was withdrawn. */
  syncWithSystem(): Promise<void>;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(
  { services }: StoreContext,
  settingsStore: SettingsStore,
): ReminderStore {
  const { notifier, clock } = services;
  // The permission prompt itself triggers a foreground sync, which must not interleave.
  const enqueueTask = createTaskQueue();
  const getReminder = (): Reminder => settingsStore.getState().settings.reminder;

  async function applyChange(change: Partial<Pick<Reminder, 'isEnabled' | 'time'>>): Promise<void> {
    const today = toLocalDate(clock.now());
    const timeNow = toLocalTime(clock.now());
    const reminder = changeReminder(getReminder(), change, today, timeNow);
    if (reminder.isEnabled) {
      await notifier.schedule(reminder.time, {
        skipToday: mustSkipToday(reminder, today, timeNow),
      });
    } else {
      await notifier.cancel();
    }
    await settingsStore.getState().updateSettings({ reminder });
  }

  return createStore<ReminderState>((set) => ({
    problem: null,

    setEnabled: (isEnabled) =>
      enqueueTask(async () => {
        const permission = isEnabled ? await notifier.requestPermission() : null;
        set({ problem: permission === 'granted' ? null : permission });
        await applyChange({ isEnabled: permission === 'granted' });
      }),

    setTime: (time) => enqueueTask(() => applyChange({ time })),

    openSystemSettings: () => notifier.openSystemSettings(),

    syncWithSystem: () =>
      enqueueTask(async () => {
        const hasPermission = await notifier.hasPermission();
        if (hasPermission) set({ problem: null });
        // This also clears a schedule left by a deleted or replaced profile.
        if (!getReminder().isEnabled) return notifier.cancel();
        if (!hasPermission) set({ problem: 'denied' });
        await applyChange({ isEnabled: hasPermission });
      }),
  }));
}
