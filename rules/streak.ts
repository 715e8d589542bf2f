import type { Streak } from '@/types/progress';
import {
  addDays,
  countDaysBetween,
  getWeekStart,
  MAX_TRAVEL_DAY_SHIFT,
  type LocalDate,
} from '@/utils/dates';

export const EMPTY_STREAK: Streak = {
  current: 0,
  longest: 0,
  lastActiveDate: null,
  lastShieldedDate: null,
  shieldsUsed: 0,
  hasUnannouncedShield: false,
};

export interface StreakStatus {
  /** The streak to show: 0 once it is broken. */
  dayCount: number;
  isActiveToday: boolean;
  /** Yesterday was missed, and its week's shield will cover it at the next activity. */
  isAwaitingShield: boolean;
  hasShieldThisWeek: boolean;
}

function hasShieldFor(streak: Streak, date: LocalDate): boolean {
  return (
    streak.lastShieldedDate === null || getWeekStart(streak.lastShieldedDate) !== getWeekStart(date)
  );
}

function countDaysSinceActive(streak: Streak, today: LocalDate): number {
  return streak.lastActiveDate === null ? Infinity : countDaysBetween(streak.lastActiveDate, today);
}

export function getStreakStatus(streak: Streak, today: LocalDate): StreakStatus {
  const daysSinceActive = countDaysSinceActive(streak, today);
  const isAwaitingShield = daysSinceActive === 2 && hasShieldFor(streak, addDays(today, -1));
  return {
    dayCount: daysSinceActive <= 1 || isAwaitingShield ? streak.current : 0,
    isActiveToday: daysSinceActive <= 0 && daysSinceActive >= -MAX_TRAVEL_DAY_SHIFT,
    isAwaitingShield,
    hasShieldThisWeek: hasShieldFor(streak, today),
  };
}

/** Applies a finished lesson or review session. */
export function recordActivity(streak: Streak, today: LocalDate): Streak {
  const status = getStreakStatus(streak, today);
  if (status.isActiveToday) return streak;
  // Travel cannot explain a last active date this far ahead, so the clock was wrong then.
  if (countDaysSinceActive(streak, today) < 0) return { ...streak, lastActiveDate: today };

  const current = status.dayCount + 1;
  const extended = {
    ...streak,
    current,
    longest: Math.max(streak.longest, current),
    lastActiveDate: today,
  };
  if (!status.isAwaitingShield) return extended;
  return {
    ...extended,
    lastShieldedDate: addDays(today, -1),
    shieldsUsed: streak.shieldsUsed + 1,
    hasUnannouncedShield: true,
  };
}
