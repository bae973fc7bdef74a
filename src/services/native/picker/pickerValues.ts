import dayjs from 'dayjs';
import {toLocalDate} from '@/shared/lib/dates';
import type {DateTimePickerProps} from '@/shared/ui/DateTimeField';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
}

/** Returns local dates for the library, with `value` raised to the minimum. */
export function getPickerDates({
  mode,
  initialValue,
  minimumDate,
}: DateTimePickerProps): PickerDates {
  if (mode === 'time') {
    // No daylight-saving change falls on 10 January, so every time exists on it.
    // The year is the current one because Hermes ignores historical offsets.
    return {value: dayjs(`${dayjs().year()}-01-10T${initialValue}`).toDate()};
  }
  const date =
    minimumDate && initialValue < minimumDate ? minimumDate : initialValue;
  return {
    // The result keeps this time of day, and noon exists on every date.
    value: dayjs(`${date}T12:00`).toDate(),
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
  };
}

export function formatPickerValue(
  mode: DateTimePickerProps['mode'],
  date: Date,
): string {
  return mode === 'date' ? toLocalDate(date) : dayjs(date).format('HH:mm');
}
