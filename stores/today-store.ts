import { createStore, type StoreApi } from 'zustand';

import type { Clock } from '@/services/Clock';
import { getMillisecondsUntilTomorrow, toLocalDate, type LocalDate } from '@/utils/dates';

/** The clock or the time zone can change under a running timer, so no timer runs longer. */
const MAX_CHECK_INTERVAL_MS = 30_000;

interface TodayState {
  today: LocalDate;
  /** Reads the date now, and again at midnight, until `stopTracking`. */
  trackDate(): void;
  stopTracking(): void;
}

export type TodayStore = StoreApi<TodayState>;

export function createTodayStore(clock: Clock): TodayStore {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<TodayState>((set, get) => ({
    today: toLocalDate(clock.now()),

    trackDate() {
      const now = clock.now();
      set({ today: toLocalDate(now) });
      clearTimeout(timer);
      timer = setTimeout(
        get().trackDate,
        Math.min(getMillisecondsUntilTomorrow(now), MAX_CHECK_INTERVAL_MS),
      );
    },

    stopTracking: () => clearTimeout(timer),
  }));
}
