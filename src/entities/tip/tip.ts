import {DATE_PATTERN, type LocalDate} from '@/shared/lib/dates';
import {
  createObjectGuard,
  createPatternGuard,
  isInteger,
  isString,
} from '@/shared/lib/guards';

export interface Tip {
  id: string;
  customerId: string;
  date: LocalDate;
  amountCents: number;
  note: string;
}

export const isTip = createObjectGuard<Tip>({
  id: isString,
  customerId: isString,
  date: createPatternGuard(DATE_PATTERN),
  amountCents: isInteger,
  note: isString,
});

export function getTotalCents(tips: readonly Tip[]): number {
  return tips.reduce((total, tip) => total + tip.amountCents, 0);
}
