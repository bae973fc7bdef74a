import {
  ENTRY_STATUSES,
  getEntryId,
  type DayLog,
  type EntryStatus,
} from '@/entities/day-log/dayLog';
import {DATE_PATTERN, type LocalTime, type Timestamp} from '@/shared/lib/dates';
import {
  createArrayGuard,
  createEnumGuard,
  createNullableGuard,
  createObjectGuard,
  createPatternGuard,
  isString,
} from '@/shared/lib/guards';

/**
 * A tuple takes about 40% of the bytes of an object. Logs are never deleted, and
 * Android's backup quota is 25 MB.
 */
type StoredEntry = [
  customerId: string,
  status: EntryStatus,
  deliveredAt: Timestamp | null,
  targetTimeSnapshot: LocalTime | null,
  addressSnapshot: string,
];

interface StoredDayLog extends Omit<DayLog, 'entries'> {
  entries: StoredEntry[];
}

const ENTRY_FIELD_GUARDS = [
  isString,
  createEnumGuard(ENTRY_STATUSES),
  createNullableGuard(isString),
  createNullableGuard(isString),
  isString,
];

function isStoredEntry(value: unknown): value is StoredEntry {
  return (
    Array.isArray(value) &&
    ENTRY_FIELD_GUARDS.every((isValid, index) => isValid(value[index]))
  );
}

export const isStoredDayLog = createObjectGuard<StoredDayLog>({
  id: isString,
  date: createPatternGuard(DATE_PATTERN),
  createdAt: isString,
  entries: createArrayGuard(isStoredEntry),
});

export function encodeDayLog(dayLog: DayLog): StoredDayLog {
  return {
    ...dayLog,
    entries: dayLog.entries.map(entry => [
      entry.customerId,
      entry.status,
      entry.deliveredAt,
      entry.targetTimeSnapshot,
      entry.addressSnapshot,
    ]),
  };
}

export function decodeDayLog(storedLog: StoredDayLog): DayLog {
  return {
    ...storedLog,
    entries: storedLog.entries.map(
      ([
        customerId,
        status,
        deliveredAt,
        targetTimeSnapshot,
        addressSnapshot,
      ]) => ({
        id: getEntryId(storedLog.id, customerId),
        dayLogId: storedLog.id,
        customerId,
        status,
        deliveredAt,
        targetTimeSnapshot,
        addressSnapshot,
      }),
    ),
  };
}
