import type {Customer} from '@/entities/customer/customer';

/** Returns the copies per paper, largest count first. */
export function countPapers(customers: readonly Customer[]) {
  const copiesByPaper = new Map<string, number>();
  for (const {paperType, copies} of customers) {
    copiesByPaper.set(paperType, (copiesByPaper.get(paperType) ?? 0) + copies);
  }
  return [...copiesByPaper]
    .map(([paperType, copies]) => ({paperType, copies}))
    .sort((a, b) => b.copies - a.copies);
}
