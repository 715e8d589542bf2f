import type { Reminder } from '@/types/settings';
import { addDays, type LocalDate, type LocalTime } from '@/utils/dates';

function hasFiredToday(reminder: Reminder, today: LocalDate, timeNow: LocalTime): boolean {
  if (reminder.lastFireDate === today) return true;
  const { isEnabled, firstFireDate, time } = reminder;
  return isEnabled && firstFireDate !== null && firstFireDate <= today && time <= timeNow;
}

/** Applies `change` while remembering whether today's reminder has already fired. */
export function changeReminder(
  reminder: Reminder,
  change: Partial<Pick<Reminder, 'isEnabled' | 'time'>>,
  today: LocalDate,
  timeNow: LocalTime,
): Reminder {
  const { isEnabled, time } = { ...reminder, ...change };
  const hasFired = hasFiredToday(reminder, today, timeNow);
  return {
    isEnabled,
    time,
    firstFireDate: hasFired || time <= timeNow ? addDays(today, 1) : today,
    lastFireDate: hasFired ? today : reminder.lastFireDate,
  };
}

/** True when a daily trigger at the reminder's time would fire a second time today. */
export function mustSkipToday(reminder: Reminder, today: LocalDate, timeNow: LocalTime): boolean {
  return reminder.lastFireDate === today && reminder.time > timeNow;
}
