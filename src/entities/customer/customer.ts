import {TIME_PATTERN, type LocalTime, type Timestamp} from '@/shared/lib/dates';
import {getDistanceMeters, type Coordinate} from '@/shared/lib/geo';
import {
  createArrayGuard,
  createNullableGuard,
  createObjectGuard,
  createPatternGuard,
  isInteger,
  isNumber,
  isString,
} from '@/shared/lib/guards';
import {formatCount} from '@/shared/lib/text';

/** The fields that the driver edits. */
export interface CustomerFields extends Coordinate {
  name: string | null;
  address: string;
  /** Weekdays; 0 is Sunday. */
  days: number[];
  color: string;
  paperType: string;
  copies: number;
  targetTime: LocalTime | null;
  notes: string;
}

export interface Customer extends CustomerFields {
  id: string;
  routeOrder: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export const MAX_CUSTOMER_COUNT = 3000;
export const MAX_ADDRESS_LENGTH = 200;
export const SAME_LOCATION_RADIUS_METERS = 5;

export const isCustomer = createObjectGuard<Customer>({
  id: isString,
  name: createNullableGuard(isString),
  address: isString,
  lat: isNumber,
  lng: isNumber,
  days: createArrayGuard(isInteger),
  color: isString,
  paperType: isString,
  copies: isInteger,
  targetTime: createNullableGuard(createPatternGuard(TIME_PATTERN)),
  notes: isString,
  routeOrder: isInteger,
  createdAt: isString,
  updatedAt: isString,
});

export function isSameLocation(a: Coordinate, b: Coordinate): boolean {
  return getDistanceMeters(a, b) <= SAME_LOCATION_RADIUS_METERS;
}

export function formatPapers({
  copies,
  paperType,
}: Pick<Customer, 'copies' | 'paperType'>): string {
  return paperType ? `${copies} × ${paperType}` : formatCount(copies, 'paper');
}

export function formatTargetTime(targetTime: LocalTime | null): string | null {
  return targetTime && `by ${targetTime}`;
}
