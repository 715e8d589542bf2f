import { useStore } from 'zustand';

import { getStreakStatus, type StreakStatus } from '@/rules/streak';
import type { ActivityDay, Streak } from '@/types/progress';
import type { LocalDate } from '@/utils/dates';

import { useSession } from './use-app';

/** The local date. It follows midnight and a return from the background. */
export function useToday(): LocalDate {
  return useStore(useSession().todayStore, (state) => state.today);
}

export function useStreak(): Streak {
  return useStore(useSession().activityStore, (state) => state.streak);
}

export function useStreakStatus(): StreakStatus {
  return getStreakStatus(useStreak(), useToday());
}

export function useActivityDays(): readonly ActivityDay[] {
  return useStore(useSession().activityStore, (state) => state.activityDays);
}
