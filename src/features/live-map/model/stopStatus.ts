import type {Stop} from '@/entities/day-log/stop';

const STATUS_LABELS = {
  pending: null,
  delivered: 'Delivered',
  skipped: 'Skipped',
};

/** `stop` is undefined for a customer who is not due on the selected day. */
export function formatStopStatus(stop: Stop | undefined): string | null {
  return stop ? STATUS_LABELS[stop.entry?.status ?? 'pending'] : 'Not due';
}
