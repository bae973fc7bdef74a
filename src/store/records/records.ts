import {shallow} from 'zustand/shallow';
import type {DayLog} from '@/entities/day-log/dayLog';
import {syncDayLog} from '@/entities/day-log/syncDayLog';
import {
  EMPTY_COLLECTIONS,
  type Collections,
  type RecordChanges,
} from '@/services/repository';
import type {LocalDate} from '@/shared/lib/dates';

/** Immutable: a changed collection or log is a new object. */
export interface Records extends Collections {
  /** The logs of the dates that have been today since launch. */
  dayLogs: Record<LocalDate, DayLog>;
}

/** Must be pure: the store may apply it more than once. */
export type RecordsReducer = (records: Records, today: LocalDate) => Records;

export const EMPTY_RECORDS: Records = {...EMPTY_COLLECTIONS, dayLogs: {}};

export function setDayLog(records: Records, dayLog: DayLog): Records {
  return records.dayLogs[dayLog.date] === dayLog
    ? records
    : {...records, dayLogs: {...records.dayLogs, [dayLog.date]: dayLog}};
}

export function syncTodayLog(records: Records, today: LocalDate): Records {
  const {dayLogs, customers, vacations} = records;
  const dayLog = dayLogs[today];
  return dayLog
    ? setDayLog(records, syncDayLog(dayLog, customers, vacations))
    : records;
}

/** Returns what differs from `stored`, or null when nothing does. */
export function getRecordChanges(
  stored: Records,
  {dayLogs, ...collections}: Records,
): RecordChanges | null {
  const changedCollections = Object.entries(collections).filter(
    ([name, value]) => !shallow(stored[name as keyof Collections], value),
  );
  const changedDayLogs = Object.values(dayLogs).filter(
    dayLog => stored.dayLogs[dayLog.date] !== dayLog,
  );
  return changedCollections.length + changedDayLogs.length === 0
    ? null
    : {...Object.fromEntries(changedCollections), dayLogs: changedDayLogs};
}
