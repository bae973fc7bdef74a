import {
  addDays,
  DATE_PATTERN,
  formatDate,
  type LocalDate,
  type Timestamp,
} from '@/shared/lib/dates';
import {
  createNullableGuard,
  createObjectGuard,
  createPatternGuard,
  isString,
} from '@/shared/lib/guards';

export interface DateRange {
  startDate: LocalDate;
  /** Inclusive; null means no end. */
  endDate: LocalDate | null;
}

export interface Vacation extends DateRange {
  id: string;
  customerId: string;
  createdAt: Timestamp;
}

export const isVacation = createObjectGuard<Vacation>({
  id: isString,
  customerId: isString,
  startDate: createPatternGuard(DATE_PATTERN),
  endDate: createNullableGuard(createPatternGuard(DATE_PATTERN)),
  createdAt: isString,
});

function isDateInRange(range: DateRange, date: LocalDate): boolean {
  return (
    range.startDate <= date && (range.endDate === null || date <= range.endDate)
  );
}

/**
 * Returns the vacation that covers `date`, by customer id. Of overlapping
 * vacations it selects the one that ends last.
 */
export function getActiveVacations(
  vacations: readonly Vacation[],
  date: LocalDate,
): Map<string, Vacation> {
  const activeVacations = new Map<string, Vacation>();
  for (const vacation of vacations) {
    const other = activeVacations.get(vacation.customerId);
    if (
      isDateInRange(vacation, date) &&
      (!other || (other.endDate && isDateInRange(vacation, other.endDate)))
    ) {
      activeVacations.set(vacation.customerId, vacation);
    }
  }
  return activeVacations;
}

/** Ends the customer's active vacations yesterday; deletes those begun today. */
export function endActiveVacations(
  vacations: readonly Vacation[],
  customerId: string,
  today: LocalDate,
): Vacation[] {
  return vacations.flatMap(vacation => {
    if (vacation.customerId !== customerId || !isDateInRange(vacation, today)) {
      return [vacation];
    }
    return vacation.startDate === today
      ? []
      : [{...vacation, endDate: addDays(today, -1)}];
  });
}

export function formatVacationEnd({endDate}: DateRange): string {
  return endDate ? `Until ${formatDate(endDate, 'dayMonth')}` : 'No end date';
}

export function formatDateRange({startDate, endDate}: DateRange): string {
  const start = formatDate(startDate, 'dayMonth');
  if (endDate === null) {
    return `from ${start}`;
  }
  return endDate === startDate
    ? start
    : `${start} – ${formatDate(endDate, 'dayMonth')}`;
}
