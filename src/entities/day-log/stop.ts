import type {Customer} from '@/entities/customer/customer';
import type {LogEntry} from './dayLog';

/** One line of a day's route. */
export interface Stop {
  customerId: string;
  /** The 1-based position in that day's route. */
  number: number;
  address: string;
  /** Null for a delivery to a customer who has since been deleted. */
  customer: Customer | null;
  /** Null on a day without a log. */
  entry: LogEntry | null;
}

/** Reuses the unchanged `previousStops`, so that memoized rows skip rendering. */
export function getLogStops(
  entries: readonly LogEntry[],
  customers: readonly Customer[],
  previousStops: readonly Stop[],
): Stop[] {
  const customersById = new Map(
    customers.map(customer => [customer.id, customer]),
  );
  return entries.map((entry, index) => {
    const customer = customersById.get(entry.customerId) ?? null;
    const previousStop = previousStops[index];
    if (previousStop?.entry === entry && previousStop.customer === customer) {
      return previousStop;
    }
    return {
      customerId: entry.customerId,
      number: index + 1,
      address: customer?.address ?? entry.addressSnapshot,
      customer,
      entry,
    };
  });
}

export function getScheduleStops(customers: readonly Customer[]): Stop[] {
  return customers.map((customer, index) => ({
    customerId: customer.id,
    number: index + 1,
    address: customer.address,
    customer,
    entry: null,
  }));
}
