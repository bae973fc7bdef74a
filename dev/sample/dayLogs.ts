import dayjs from 'dayjs';
import type {Customer} from '@/entities/customer/customer';
import {
  createDayLog,
  setEntryStatus,
  type DayLog,
  type EntryStatus,
} from '@/entities/day-log/dayLog';
import {createSchedulePredicate} from '@/entities/day-log/schedule';
import {syncDayLog} from '@/entities/day-log/syncDayLog';
import type {Vacation} from '@/entities/vacation/vacation';
import {addDays, type LocalDate} from '@/shared/lib/dates';
import {createRandom, getCyclicItem} from './random';

// A "minute" in this file counts from local midnight.
const LAST_MINUTE = 24 * 60 - 1;
const MINUTES_PER_STOP = 0.75;
const MAX_ROUTE_MINUTES = 300;
const COMPLETED_FRACTION = 0.45;

/** For each past day, how many minutes behind schedule the route started. */
const PAST_DELAYS = [0, 4, -5, 0, 9, -3, 0, -6, 2, 0, -2, 6, -4, 0];

interface Delivery {
  status: EntryStatus;
  minute: number;
}

function toDateTime(date: LocalDate, minute: number) {
  const clampedMinute = Math.min(Math.max(Math.floor(minute), 0), LAST_MINUTE);
  return dayjs(date).minute(clampedMinute);
}

/** Formats on a date without a daylight saving change. */
function formatMinute(minute: number): string {
  return toDateTime('2001-01-15', minute).format('HH:mm');
}

function getRouteMinutes(customers: Customer[]): number {
  return Math.min(customers.length * MINUTES_PER_STOP, MAX_ROUTE_MINUTES);
}

function getPlannedOffset(customers: Customer[], customer: Customer): number {
  return (customer.routeOrder / customers.length) * getRouteMinutes(customers);
}

/** Most targets are generous, a few are tight, and some are absent. */
function assignTargetTimes(customers: Customer[], startMinute: number) {
  return customers.map((customer, index): Customer => {
    const plannedMinute = startMinute + getPlannedOffset(customers, customer);
    const targetMinute =
      index % 20 === 5
        ? Math.ceil(plannedMinute / 5) * 5
        : Math.ceil((Math.max(plannedMinute, 0) + 20) / 30) * 30;
    const hasTarget = index % 6 !== 3;
    return {
      ...customer,
      targetTime: hasTarget ? formatMinute(targetMinute) : null,
    };
  });
}

function buildDayLog(
  date: LocalDate,
  customers: Customer[],
  vacations: Vacation[],
  getDelivery: (customer: Customer, entryIndex: number) => Delivery,
): DayLog {
  const emptyLog = createDayLog(date, dayjs(date).format());
  const dayLog = syncDayLog(emptyLog, customers, vacations);
  const scheduled = customers.filter(createSchedulePredicate(vacations, date));
  // Updating one-entry logs keeps seeding linear in the number of customers.
  const entries = dayLog.entries.flatMap((entry, index) => {
    const {status, minute} = getDelivery(
      getCyclicItem(scheduled, index),
      index,
    );
    const timestamp = toDateTime(date, minute).format();
    const entryLog = {...dayLog, entries: [entry]};
    return setEntryStatus(entryLog, entry.id, status, timestamp).entries;
  });
  return {...dayLog, entries};
}

function getStartMinute(customers: Customer[], currentMinute: number): number {
  return currentMinute - COMPLETED_FRACTION * getRouteMinutes(customers);
}

/** Returns today's log as of `currentMinute`, and `customers` with targets. */
export function createCurrentDay(
  today: LocalDate,
  currentMinute: number,
  customers: Customer[],
  vacations: Vacation[],
) {
  const startMinute = getStartMinute(customers, currentMinute);
  const completed = customers
    .slice(0, customers.length * COMPLETED_FRACTION)
    .filter(createSchedulePredicate(vacations, today));
  const lateId = completed.at(-1)?.id;
  const lateTargetTime = formatMinute(Math.floor(currentMinute / 5) * 5 - 5);
  const timedCustomers = assignTargetTimes(customers, startMinute).map(
    customer =>
      customer.id === lateId
        ? {...customer, targetTime: lateTargetTime}
        : customer,
  );

  const dayLog = buildDayLog(
    today,
    timedCustomers,
    vacations,
    (customer, index) => {
      const minute =
        customer.id === lateId
          ? currentMinute
          : startMinute + getPlannedOffset(customers, customer);
      const status = index === completed.length - 3 ? 'skipped' : 'delivered';
      return {status: index < completed.length ? status : 'pending', minute};
    },
  );
  return {customers: timedCustomers, dayLog};
}

/** Past routes start when today's did, or as near as fits within one day. */
export function createPastLogs(
  today: LocalDate,
  currentMinute: number,
  customers: Customer[],
  vacations: Vacation[],
): DayLog[] {
  const random = createRandom(32_452_843);
  const startMinute = Math.min(
    Math.max(getStartMinute(customers, currentMinute), 10),
    LAST_MINUTE - getRouteMinutes(customers) - 60,
  );
  const timedCustomers = assignTargetTimes(customers, startMinute);

  return PAST_DELAYS.map((delayMinutes, dayIndex) =>
    buildDayLog(
      addDays(today, -1 - dayIndex),
      timedCustomers,
      vacations,
      customer => {
        const missedStatus = random() < 0.5 ? 'skipped' : 'pending';
        return {
          status: random() < 0.012 ? missedStatus : 'delivered',
          minute:
            startMinute + delayMinutes + getPlannedOffset(customers, customer),
        };
      },
    ),
  );
}
