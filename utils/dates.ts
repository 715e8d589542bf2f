import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(isoWeek);

/** A calendar day, as YYYY-MM-DD. Two of them compare correctly as strings. */
export type LocalDate = string;
/** A wall-clock time, as HH:mm. */
export type LocalTime = string;

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';

/** Not 1970-01-01, where 00:00 is timestamp 0, which the iOS time picker treats as unset. */
const TIME_BASE_DATE = '2020-01-15';

/** Time zones span 26 hours, so travel moves the local date back by two days at most. */
export const MAX_TRAVEL_DAY_SHIFT = 2;

export function toLocalDate(instant: Date | string): LocalDate {
  return dayjs(instant).format(DATE_FORMAT);
}

export function toLocalTime(instant: Date): LocalTime {
  return dayjs(instant).format(TIME_FORMAT);
}

// Day arithmetic runs in UTC, where no day is shortened by daylight saving.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** The Monday of the week that holds `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return dayjs.utc(date).startOf('isoWeek').format(DATE_FORMAT);
}

export function getMonthStart(date: LocalDate, monthOffset: number): LocalDate {
  return dayjs.utc(date).startOf('month').add(monthOffset, 'month').format(DATE_FORMAT);
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

export function getMillisecondsUntilTomorrow(now: Date): number {
  return dayjs(now).add(1, 'day').startOf('day').diff(now);
}

export function formatDate(date: LocalDate, template: string): string {
  return dayjs.utc(date).format(template);
}

export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1) return 'Tomorrow';
  if (dayOffset === -1) return 'Yesterday';
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : 'D MMM YYYY');
}

export function parseTime(time: LocalTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function formatTime(hour: number, minute: number): LocalTime {
  return dayjs.utc(0).hour(hour).minute(minute).format(TIME_FORMAT);
}

/** `time` on a fixed date in UTC, where daylight saving cannot shift it. */
export function toUtcInstant(time: LocalTime): Date {
  return dayjs.utc(`${TIME_BASE_DATE}T${time}`).toDate();
}

/** The inverse of `toUtcInstant`. */
export function toUtcTime(instant: Date): LocalTime {
  return dayjs.utc(instant).format(TIME_FORMAT);
}

export function countMonthsBetween(from: LocalDate, to: LocalDate): number {
  return dayjs.utc(to).startOf('month').diff(dayjs.utc(from).startOf('month'), 'month');
}
