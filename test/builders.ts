import dayjs from 'dayjs';
import type {Complaint} from '@/entities/complaint/complaint';
import type {Customer} from '@/entities/customer/customer';
import {DEFAULT_MARKER_COLOR} from '@/entities/customer/markerColors';
import {
  createDayLog,
  setEntryStatus,
  type DayLog,
} from '@/entities/day-log/dayLog';
import {syncDayLog} from '@/entities/day-log/syncDayLog';
import type {Tip} from '@/entities/tip/tip';
import type {Vacation} from '@/entities/vacation/vacation';
import type {LocationFix} from '@/services/locationSource';
import {toRadians, type Coordinate} from '@/shared/lib/geo';

/** A Monday. */
export const TODAY = '2027-01-11';
export const YESTERDAY = '2027-01-10';
export const TOMORROW = '2027-01-12';
export const ORIGIN = {lat: 41.5, lng: -93.9};

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const METERS_PER_DEGREE = 111_195;
const CREATED_AT = '2026-12-01T04:00:00+00:00';

let recordCount = 0;

/** Returns the coordinate `north` and `east` meters from `ORIGIN`. */
export function buildCoordinate({north = 0, east = 0} = {}): Coordinate {
  return {
    lat: ORIGIN.lat + north / METERS_PER_DEGREE,
    lng:
      ORIGIN.lng + east / METERS_PER_DEGREE / Math.cos(toRadians(ORIGIN.lat)),
  };
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  recordCount += 1;
  return {
    id: `customer-${recordCount}`,
    name: null,
    address: '1 Maple Avenue',
    ...ORIGIN,
    days: EVERY_DAY,
    color: DEFAULT_MARKER_COLOR.value,
    paperType: 'Herald',
    copies: 1,
    targetTime: null,
    notes: '',
    routeOrder: recordCount,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Returns "1 Maple Avenue" to "<count> Maple Avenue", 20 m apart northwards. */
export function buildRoute(
  count: number,
  getOverrides: (index: number) => Partial<Customer> = () => ({}),
): Customer[] {
  return Array.from({length: count}, (_, index) =>
    buildCustomer({
      address: `${index + 1} Maple Avenue`,
      ...buildCoordinate({north: 20 * (index + 1)}),
      ...getOverrides(index),
    }),
  );
}

export function buildVacation(
  customer: Customer,
  overrides: Partial<Vacation> = {},
): Vacation {
  recordCount += 1;
  return {
    id: `vacation-${recordCount}`,
    customerId: customer.id,
    startDate: TODAY,
    endDate: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildTip(
  customer: Customer,
  overrides: Partial<Tip> = {},
): Tip {
  recordCount += 1;
  return {
    id: `tip-${recordCount}`,
    customerId: customer.id,
    date: TODAY,
    amountCents: 500,
    note: '',
    ...overrides,
  };
}

export function buildComplaint(
  customer: Customer,
  overrides: Partial<Complaint> = {},
): Complaint {
  recordCount += 1;
  return {
    id: `complaint-${recordCount}`,
    customerId: customer.id,
    date: TODAY,
    category: 'wet',
    text: 'Left on the lawn',
    resolved: false,
    ...overrides,
  };
}

/** Each of `results` is "pending", "skipped" or a delivery time such as "05:12". */
export function buildDayLog(
  date: string,
  customers: Customer[],
  results: string[] = [],
): DayLog {
  const dayLog = syncDayLog(createDayLog(date, CREATED_AT), customers, []);
  return results.reduce((log, result, index) => {
    const entryId = dayLog.entries[index].id;
    return result === 'pending' || result === 'skipped'
      ? setEntryStatus(log, entryId, result, CREATED_AT)
      : setEntryStatus(
          log,
          entryId,
          'delivered',
          dayjs(`${date}T${result}`).format(),
        );
  }, dayLog);
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    ...ORIGIN,
    accuracyMeters: 5,
    speedMetersPerSecond: 0,
    headingDegrees: null,
    timestamp: Date.now(),
    ...overrides,
  };
}
