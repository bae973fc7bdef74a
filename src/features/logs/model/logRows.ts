import type {DaySummary} from '@/entities/day-log/dayLog';
import {sortNewestFirst, type LocalDate} from '@/shared/lib/dates';

export type LogRow =
  | {type: 'month'; key: string; date: LocalDate}
  | {type: 'day'; key: string; summary: DaySummary};

/**
 * Returns the non-empty days, newest first, each month after its heading.
 * Of two summaries with the same date, the later one in `summaries` is used.
 */
export function getLogRows(summaries: readonly DaySummary[]): LogRow[] {
  const summariesByDate = new Map(
    summaries.map(summary => [summary.date, summary]),
  );
  const rows: LogRow[] = [];
  let previousMonth = '';
  for (const summary of sortNewestFirst([...summariesByDate.values()])) {
    if (summary.total === 0) {
      continue;
    }
    const month = summary.date.slice(0, 7);
    if (month !== previousMonth) {
      rows.push({type: 'month', key: month, date: summary.date});
      previousMonth = month;
    }
    rows.push({type: 'day', key: summary.date, summary});
  }
  return rows;
}
