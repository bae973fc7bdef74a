import dayjs from 'dayjs';

/** A local calendar date, YYYY-MM-DD. Such strings sort chronologically. */
export type LocalDate = string;
/** A local time of day, HH:mm. Such strings sort chronologically. */
export type LocalTime = string;
/** ISO 8601 with the local UTC offset, such as 2027-01-11T05:12:09-05:00. */
export type Timestamp = string;

export const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
export const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function toLocalDate(date: Date): LocalDate {
  return dayjs(date).format('YYYY-MM-DD');
}

export function getCurrentDate(): LocalDate {
  return toLocalDate(new Date());
}

export function getCurrentTimestamp(): Timestamp {
  return dayjs().format();
}

/** Returns the time of day as recorded, independent of the current zone. */
export function getRecordedTime(timestamp: Timestamp): LocalTime {
  return timestamp.slice(11, 16);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(dayjs(date).add(dayCount, 'day').toDate());
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return dayjs(date).day();
}

/** Returns the first date on or after `fromDate` that falls on `weekday`. */
export function getUpcomingDate(
  fromDate: LocalDate,
  weekday: number,
): LocalDate {
  return addDays(fromDate, (weekday - getWeekday(fromDate) + 7) % 7);
}

export function getMillisecondsUntilMidnight(): number {
  return dayjs().add(1, 'day').startOf('day').diff();
}

const DATE_FORMATS = {
  dayOfMonth: 'D',
  weekdayShort: 'ddd',
  weekday: 'dddd',
  dayMonth: 'D MMM',
  dayMonthYear: 'D MMM YYYY',
  monthYear: 'MMMM YYYY',
  weekdayDayMonth: 'dddd D MMMM',
  fullShort: 'ddd D MMM YYYY',
  full: 'dddd D MMMM YYYY',
};

export function formatDate(
  date: LocalDate,
  format: keyof typeof DATE_FORMATS,
): string {
  return dayjs(date).format(DATE_FORMATS[format]);
}

/**
 * Sorts by `date`, descending. `records` is in creation order, so the record
 * created last comes first among equal dates.
 */
export function sortNewestFirst<T extends {date: LocalDate}>(
  records: readonly T[],
): T[] {
  return [...records]
    .reverse()
    .sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date));
}
