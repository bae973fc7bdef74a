import type {Customer} from '@/entities/customer/customer';
import {getActiveVacations, type Vacation} from '@/entities/vacation/vacation';
import {getWeekday, type LocalDate} from '@/shared/lib/dates';

/** Returns `isScheduledOnDate` for one date, at constant cost per customer. */
export function createSchedulePredicate(
  vacations: readonly Vacation[],
  date: LocalDate,
): (customer: Customer) => boolean {
  const weekday = getWeekday(date);
  const activeVacations = getActiveVacations(vacations, date);
  return customer =>
    customer.days.includes(weekday) && !activeVacations.has(customer.id);
}

export function isScheduledOnDate(
  customer: Customer,
  vacations: readonly Vacation[],
  date: LocalDate,
): boolean {
  return createSchedulePredicate(vacations, date)(customer);
}
