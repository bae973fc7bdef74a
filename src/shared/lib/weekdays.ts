/** In display order. `value` follows dayjs: 0 is Sunday. */
export const WEEKDAYS = [
  {value: 1, label: 'Mon'},
  {value: 2, label: 'Tue'},
  {value: 3, label: 'Wed'},
  {value: 4, label: 'Thu'},
  {value: 5, label: 'Fri'},
  {value: 6, label: 'Sat'},
  {value: 0, label: 'Sun'},
];

export function formatWeekdays(days: readonly number[]): string {
  return WEEKDAYS.filter(weekday => days.includes(weekday.value))
    .map(weekday => weekday.label)
    .join(', ');
}
