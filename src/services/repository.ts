import type {Complaint} from '@/entities/complaint/complaint';
import type {Customer} from '@/entities/customer/customer';
import type {DayLog, DaySummary} from '@/entities/day-log/dayLog';
import {DEFAULT_SETTINGS, type Settings} from '@/entities/settings/settings';
import type {Tip} from '@/entities/tip/tip';
import type {Vacation} from '@/entities/vacation/vacation';
import type {LocalDate} from '@/shared/lib/dates';

/** Each array is in creation order. */
export interface Collections {
  customers: Customer[];
  vacations: Vacation[];
  tips: Tip[];
  complaints: Complaint[];
  settings: Settings;
  /** The date for which the day filter and follow mode were last reset. */
  lastOpenedDate: LocalDate | null;
}

export const EMPTY_COLLECTIONS: Collections = {
  customers: [],
  vacations: [],
  tips: [],
  complaints: [],
  settings: DEFAULT_SETTINGS,
  lastOpenedDate: null,
};

export interface RecordChanges extends Partial<Collections> {
  dayLogs?: DayLog[];
}

/** A read that fails or cannot be parsed rejects; it never yields a default. */
export interface Repository {
  loadCollections: () => Promise<Collections>;
  /** Resolves to null when `date` has no log. */
  loadDayLog: (date: LocalDate) => Promise<DayLog | null>;
  /** Resolves to one summary per stored log, in no particular order. */
  loadSummaries: () => Promise<DaySummary[]>;
  /** Whether `saveChanges` would reject `changes` as too large. */
  exceedsSizeLimit: (changes: RecordChanges) => boolean;
  /** Writes `changes` in one transaction. Calls must not overlap. */
  saveChanges: (changes: RecordChanges) => Promise<void>;
}

export class UnreadableValueError extends Error {}
export class NewerFormatError extends Error {}
export class ValueTooLargeError extends Error {}
