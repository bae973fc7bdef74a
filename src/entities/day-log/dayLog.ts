import {
  DATE_PATTERN,
  getRecordedTime,
  type LocalDate,
  type LocalTime,
  type Timestamp,
} from '@/shared/lib/dates';
import {
  createObjectGuard,
  createPatternGuard,
  isInteger,
} from '@/shared/lib/guards';

export const ENTRY_STATUSES = ['pending', 'delivered', 'skipped'] as const;

export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export interface LogEntry {
  id: string;
  dayLogId: string;
  customerId: string;
  status: EntryStatus;
  deliveredAt: Timestamp | null;
  targetTimeSnapshot: LocalTime | null;
  addressSnapshot: string;
}

export interface DayLog {
  id: string;
  date: LocalDate;
  createdAt: Timestamp;
  /** In that day's route order. */
  entries: LogEntry[];
}

export interface DaySummary {
  date: LocalDate;
  delivered: number;
  total: number;
  late: number;
}

export const isDaySummary = createObjectGuard<DaySummary>({
  date: createPatternGuard(DATE_PATTERN),
  delivered: isInteger,
  total: isInteger,
  late: isInteger,
});

export function createDayLog(date: LocalDate, createdAt: Timestamp): DayLog {
  return {id: date, date, createdAt, entries: []};
}

/** Unique across dates, so an id from one day matches nothing on another. */
export function getEntryId(dayLogId: string, customerId: string): string {
  return `${dayLogId}/${customerId}`;
}

/** Compares to the minute: 05:00:59 is on time for a target of 05:00. */
export function isDeliveryLate(entry: LogEntry): boolean {
  return (
    entry.deliveredAt !== null &&
    entry.targetTimeSnapshot !== null &&
    getRecordedTime(entry.deliveredAt) > entry.targetTimeSnapshot
  );
}

export function countEntries(entries: readonly LogEntry[]) {
  const counts = {pending: 0, delivered: 0, skipped: 0, late: 0};
  for (const entry of entries) {
    counts[entry.status] += 1;
    counts.late += Number(isDeliveryLate(entry));
  }
  return {...counts, total: entries.length};
}

export type EntryCounts = ReturnType<typeof countEntries>;

export function summarizeDayLog({date, entries}: DayLog): DaySummary {
  const {delivered, total, late} = countEntries(entries);
  return {date, delivered, total, late};
}

/**
 * Every transition starts or ends at `pending`. Returns `dayLog` itself for
 * any other transition and for an unknown `entryId`.
 */
export function setEntryStatus(
  dayLog: DayLog,
  entryId: string,
  status: EntryStatus,
  timestamp: Timestamp,
): DayLog {
  const entry = dayLog.entries.find(({id}) => id === entryId);
  if (!entry || (entry.status === 'pending') === (status === 'pending')) {
    return dayLog;
  }
  const deliveredAt = status === 'delivered' ? timestamp : null;
  return {
    ...dayLog,
    entries: dayLog.entries.map(existing =>
      existing === entry ? {...entry, status, deliveredAt} : existing,
    ),
  };
}
