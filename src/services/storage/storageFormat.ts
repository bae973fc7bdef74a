import {isComplaint} from '@/entities/complaint/complaint';
import {isCustomer} from '@/entities/customer/customer';
import {isSettings} from '@/entities/settings/settings';
import {isTip} from '@/entities/tip/tip';
import {isVacation} from '@/entities/vacation/vacation';
import type {LocalDate} from '@/shared/lib/dates';
import {createArrayGuard, type Guard} from '@/shared/lib/guards';
import {UnreadableValueError, ValueTooLargeError} from '../repository';

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';
export const DAY_LOG_KEY_PREFIX = 'dayLog/';

/** Android cannot read back a value of more than about 2 MB. */
export const MAX_VALUE_BYTES = 1_800_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Each collection is stored under the key of its name. */
export const COLLECTION_GUARDS = {
  customers: createArrayGuard(isCustomer),
  vacations: createArrayGuard(isVacation),
  tips: createArrayGuard(isTip),
  complaints: createArrayGuard(isComplaint),
  settings: isSettings,
};

/** The subset of AsyncStorage that the repository uses. */
export interface KeyValueStorage {
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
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
  values: Record<string, string | null>,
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

export function serializeValue(key: string, value: unknown): string {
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
