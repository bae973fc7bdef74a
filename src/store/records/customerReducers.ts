import {
  MAX_CUSTOMER_COUNT,
  type Customer,
  type CustomerFields,
} from '@/entities/customer/customer';
import {getNextRouteOrder, moveCustomer} from '@/entities/customer/routeOrder';
import type {LocalDate, Timestamp} from '@/shared/lib/dates';
import {removeRecord, upsertRecord} from '@/shared/lib/records';
import type {Records} from './records';

export class CustomerLimitError extends Error {}

export function getCustomer(records: Records, customerId: string): Customer {
  const customer = records.customers.find(({id}) => id === customerId);
  if (!customer) {
    throw new Error(`No customer has the id "${customerId}".`);
  }
  return customer;
}

export function appendCustomer(
  records: Records,
  fields: Omit<Customer, 'routeOrder'>,
): Records {
  const {customers} = records;
  if (customers.length >= MAX_CUSTOMER_COUNT) {
    throw new CustomerLimitError(
      `The customer count has reached the limit of ${MAX_CUSTOMER_COUNT}.`,
    );
  }
  const routeOrder = getNextRouteOrder(customers);
  return {...records, customers: [...customers, {...fields, routeOrder}]};
}

export function moveBeforeFirstPending(
  records: Records,
  customerId: string,
  today: LocalDate,
): Records {
  const firstPendingEntry = records.dayLogs[today]?.entries.find(
    entry => entry.status === 'pending',
  );
  if (!firstPendingEntry) {
    return records;
  }
  const customers = moveCustomer(records.customers, customerId, {
    side: 'before',
    customerId: firstPendingEntry.customerId,
  });
  return {...records, customers};
}

export function setCustomerFields(
  records: Records,
  customerId: string,
  fields: CustomerFields,
  updatedAt: Timestamp,
): Records {
  const customer = {...getCustomer(records, customerId), ...fields, updatedAt};
  return {...records, customers: upsertRecord(records.customers, customer)};
}

export function removeCustomer(records: Records, customerId: string): Records {
  const isRetained = (record: {customerId: string}) =>
    record.customerId !== customerId;
  return {
    ...records,
    customers: removeRecord(records.customers, customerId),
    vacations: records.vacations.filter(isRetained),
    tips: records.tips.filter(isRetained),
    complaints: records.complaints.filter(isRetained),
  };
}
