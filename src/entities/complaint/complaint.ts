import {
  DATE_PATTERN,
  sortNewestFirst,
  type LocalDate,
} from '@/shared/lib/dates';
import {
  createEnumGuard,
  createObjectGuard,
  createPatternGuard,
  isBoolean,
  isString,
} from '@/shared/lib/guards';

export const COMPLAINT_CATEGORIES = [
  'missed',
  'late',
  'wet',
  'wrongPaper',
  'other',
] as const;

type ComplaintCategory = (typeof COMPLAINT_CATEGORIES)[number];

export const COMPLAINT_CATEGORY_LABELS: Record<ComplaintCategory, string> = {
  missed: 'Missed',
  late: 'Late',
  wet: 'Wet',
  wrongPaper: 'Wrong paper',
  other: 'Other',
};

export interface Complaint {
  id: string;
  customerId: string;
  date: LocalDate;
  category: ComplaintCategory;
  text: string;
  resolved: boolean;
}

export const isComplaint = createObjectGuard<Complaint>({
  id: isString,
  customerId: isString,
  date: createPatternGuard(DATE_PATTERN),
  category: createEnumGuard(COMPLAINT_CATEGORIES),
  text: isString,
  resolved: isBoolean,
});

export function getLastComplaint(
  complaints: readonly Complaint[],
  customerId: string,
): Complaint | undefined {
  return sortNewestFirst(
    complaints.filter(complaint => complaint.customerId === customerId),
  )[0];
}
