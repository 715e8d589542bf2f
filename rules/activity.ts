import type { LanguageCode } from '@/types/language';
import type { ActivityDay, Streak, Verdict } from '@/types/progress';
import { addDays, listDates, type LocalDate } from '@/utils/dates';

import { recordActivity } from './streak';

export interface DailyXp {
  date: LocalDate;
  xp: number;
}

interface ActivityUpdate {
  streak: Streak;
  changedDays: ActivityDay[];
}

function getDay(days: readonly ActivityDay[], date: LocalDate): ActivityDay {
  return (
    days.findLast((day) => day.date === date) ?? { date, streakStatus: null, xpByLanguage: {} }
  );
}

/** Applies one graded answer to the streak and the calendar. */
export function applyVerdictToActivity(
  previous: { streak: Streak; activityDays: readonly ActivityDay[] },
  verdict: Verdict,
  languageCode: LanguageCode,
  today: LocalDate,
): ActivityUpdate {
  const streak = verdict.finishesSession ? recordActivity(previous.streak, today) : previous.streak;
  const day = getDay(previous.activityDays, today);
  const xp = (day.xpByLanguage[languageCode] ?? 0) + verdict.xpEarned;
  const changedDays: ActivityDay[] = [
    {
      date: today,
      streakStatus: verdict.finishesSession ? 'active' : day.streakStatus,
      xpByLanguage: { ...day.xpByLanguage, [languageCode]: xp },
    },
  ];
  if (streak.shieldsUsed > previous.streak.shieldsUsed) {
    changedDays.unshift({
      ...getDay(previous.activityDays, addDays(today, -1)),
      streakStatus: 'shielded',
    });
  }
  return { streak, changedDays };
}

/** XP on each of the `dayCount` days that end today, oldest first. */
export function listDailyXp(
  days: readonly ActivityDay[],
  languageCode: LanguageCode,
  today: LocalDate,
  dayCount: number,
): DailyXp[] {
  return listDates(addDays(today, 1 - dayCount), dayCount).map((date) => ({
    date,
    xp: getDay(days, date).xpByLanguage[languageCode] ?? 0,
  }));
}
