import {isComplaint} from '@/entities/complaint/complaint';
import {isCustomer} from '@/entities/customer/customer';
import {isSettings} from '@/entities/settings/settings';
import {isTip} from '@/entities/tip/tip';
import {isVacation} from '@/entities/vacation/vacation';
import {DATE_PATTERN, type LocalDate} from '@/shared/lib/dates';
import {
  createArrayGuard,
  createNullableGuard,
  createPatternGuard,
  isInteger,
  type Guard,
} from '@/shared/lib/guards';
import {
  EMPTY_COLLECTIONS,
  NewerFormatError,
  UnreadableValueError,
  ValueTooLargeError,
  type Collections,
  type RecordChanges,
} from '../repository';
import {encodeDayLog, isStoredDayLog} from './dayLogFormat';

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';
export const DAY_LOG_KEY_PREFIX = 'dayLog/';

/** Android cannot read back a value of more than about 2 MB. */
export const MAX_VALUE_BYTES = 1_800_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Each collection is stored under the key of its name. */
const COLLECTION_GUARDS: {
  [Name in keyof Collections]: Guard<Collections[Name]>;
} = {
  customers: createArrayGuard(isCustomer),
  vacations: createArrayGuard(isVacation),
  tips: createArrayGuard(isTip),
  complaints: createArrayGuard(isComplaint),
  settings: isSettings,
  lastOpenedDate: createNullableGuard(createPatternGuard(DATE_PATTERN)),
};

const COLLECTION_NAMES = Object.keys(
  COLLECTION_GUARDS,
) as (keyof Collections)[];

/** The first write creates all of these keys, so either all exist or none. */
export const REQUIRED_KEYS = [FORMAT_VERSION_KEY, ...COLLECTION_NAMES];

type StoredValues = Record<string, string | null>;

/** The subset of AsyncStorage that the repository uses. */
export interface KeyValueStorage {
  getMany: (keys: string[]) => Promise<StoredValues>;
  setMany: (entries: Record<string, string>) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}

export function getDayLogKey(date: LocalDate): string {
  return DAY_LOG_KEY_PREFIX + date;
}

export function getSummaryIndexKey(date: LocalDate): string {
  return `summaries/${date.slice(0, 4)}`;
}

/** Returns null when `values` has no `key`, and throws when it is malformed. */
export function parseValue<T>(
  values: StoredValues,
  key: string,
  isValid: Guard<T>,
): T | null {
  const json = values[key] ?? null;
  if (json === null) {
    return null;
  }
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch (cause) {
    throw new UnreadableValueError(
      `Key "${key}" holds invalid JSON: ${String(cause)}`,
    );
  }
  if (!isValid(value)) {
    throw new UnreadableValueError(`Key "${key}" holds an invalid record.`);
  }
  return value;
}

export function isStorageEmpty(values: StoredValues): boolean {
  return REQUIRED_KEYS.every(key => (values[key] ?? null) === null);
}

/** Throws unless `values` holds every required key in the current format. */
export function parseCollections(values: StoredValues): Collections {
  const version = parseValue(values, FORMAT_VERSION_KEY, isInteger);
  if (version !== null && version > FORMAT_VERSION) {
    throw new NewerFormatError(
      `Stored format ${version} is newer than format ${FORMAT_VERSION}.`,
    );
  }
  if (version !== FORMAT_VERSION) {
    throw new UnreadableValueError(`Stored format ${version} is unknown.`);
  }

  function parseCollection<Name extends keyof Collections>(name: Name) {
    if ((values[name] ?? null) === null) {
      throw new UnreadableValueError(`Key "${name}" is missing.`);
    }
    return (
      parseValue(values, name, COLLECTION_GUARDS[name]) ??
      EMPTY_COLLECTIONS[name]
    );
  }

  return {
    customers: parseCollection('customers'),
    vacations: parseCollection('vacations'),
    tips: parseCollection('tips'),
    complaints: parseCollection('complaints'),
    settings: parseCollection('settings'),
    lastOpenedDate: parseCollection('lastOpenedDate'),
  };
}

function serializeValue(
  key: string,
  value: unknown,
  isValid: Guard<unknown>,
): string {
  if (!isValid(value)) {
    throw new TypeError(`The value for key "${key}" holds an invalid record.`);
  }
  const json = JSON.stringify(value);
  const isTooLarge =
    json.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
    new TextEncoder().encode(json).length > MAX_VALUE_BYTES;
  if (isTooLarge) {
    throw new ValueTooLargeError(
      `The value for key "${key}" exceeds ${MAX_VALUE_BYTES} bytes.`,
    );
  }
  return json;
}

/**
 * Returns the JSON of `changes` by key. Throws for a value that could not be
 * read back: one that is invalid or exceeds `MAX_VALUE_BYTES`.
 */
export function serializeChanges(changes: RecordChanges) {
  const entries: Record<string, string> = {};
  for (const name of COLLECTION_NAMES.filter(name => name in changes)) {
    entries[name] = serializeValue(
      name,
      changes[name],
      COLLECTION_GUARDS[name],
    );
  }
  for (const dayLog of changes.dayLogs ?? []) {
    const key = getDayLogKey(dayLog.date);
    entries[key] = serializeValue(key, encodeDayLog(dayLog), isStoredDayLog);
  }
  return entries;
}

export function exceedsSizeLimit(changes: RecordChanges): boolean {
  try {
    serializeChanges(changes);
    return false;
  } catch (error) {
    if (error instanceof ValueTooLargeError) {
      return true;
    }
    throw error;
  }
}
