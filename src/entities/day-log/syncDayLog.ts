import type {Customer} from '@/entities/customer/customer';
import {sortByRouteOrder} from '@/entities/customer/routeOrder';
import type {Vacation} from '@/entities/vacation/vacation';
import {getEntryId, type DayLog, type LogEntry} from './dayLog';
import {createSchedulePredicate} from './schedule';

function createLogEntry(dayLog: DayLog, customer: Customer): LogEntry {
  return {
    id: getEntryId(dayLog.id, customer.id),
    dayLogId: dayLog.id,
    customerId: customer.id,
    status: 'pending',
    deliveredAt: null,
    targetTimeSnapshot: customer.targetTime,
    addressSnapshot: customer.address,
  };
}

function updateSnapshots(entry: LogEntry, customer: Customer): LogEntry {
  const {address, targetTime} = customer;
  return entry.addressSnapshot === address &&
    entry.targetTimeSnapshot === targetTime
    ? entry
    : {...entry, addressSnapshot: address, targetTimeSnapshot: targetTime};
}

/**
 * Returns `dayLog` with one entry per scheduled customer, in route order.
 * Delivered entries are never changed or removed. Unchanged entries keep their
 * identity, and so does an unchanged log.
 */
export function syncDayLog(
  dayLog: DayLog,
  customers: readonly Customer[],
  vacations: readonly Vacation[],
): DayLog {
  const isScheduled = createSchedulePredicate(vacations, dayLog.date);
  const unmatchedEntries = new Map(
    dayLog.entries.map(entry => [entry.customerId, entry]),
  );

  const entries: LogEntry[] = [];
  for (const customer of sortByRouteOrder(customers)) {
    const entry = unmatchedEntries.get(customer.id);
    unmatchedEntries.delete(customer.id);
    if (entry?.status === 'delivered') {
      entries.push(entry);
    } else if (isScheduled(customer)) {
      entries.push(
        entry
          ? updateSnapshots(entry, customer)
          : createLogEntry(dayLog, customer),
      );
    }
  }

  // A deleted customer has no routeOrder, so its entry keeps its index.
  for (const entry of unmatchedEntries.values()) {
    if (entry.status === 'delivered') {
      entries.splice(dayLog.entries.indexOf(entry), 0, entry);
    }
  }

  const isUnchanged =
    entries.length === dayLog.entries.length &&
    entries.every((entry, index) => entry === dayLog.entries[index]);
  return isUnchanged ? dayLog : {...dayLog, entries};
}
