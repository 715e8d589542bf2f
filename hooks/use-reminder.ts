import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { ReminderState } from '@/stores/reminder-store';
import type { Reminder } from '@/types/settings';

import { useSession } from './use-app';
import { usePreference } from './use-preference';

export function useReminder(): Reminder & ReminderState {
  const [reminder] = usePreference('reminder');
  return { ...reminder, ...useStore(useSession().reminderStore) };
}

/** Opens today's word when the reminder is tapped, also from a cold start. */
export function useReminderTaps(): void {
  const { notifier } = useSession().services;
  useEffect(() => notifier.onTap(() => router.navigate('/word')), [notifier]);
}
