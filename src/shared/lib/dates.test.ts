import {
  addDays,
  getRecordedTime,
  getUpcomingDate,
  sortNewestFirst,
} from './dates';

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('addDays moves %s by %i to %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  [1, '2027-01-11'],
  [2, '2027-01-12'],
  [0, '2027-01-17'],
])('from a Monday, weekday %i next falls on %s', (weekday, expectedDate) => {
  expect(getUpcomingDate('2027-01-11', weekday)).toBe(expectedDate);
});

test('getRecordedTime reads the time in the timestamp’s own offset', () => {
  expect(getRecordedTime('2027-01-11T05:12:59+13:45')).toBe('05:12');
});

test('sortNewestFirst puts the last created first among equal dates', () => {
  const records = [
    {id: 'first', date: '2027-01-11'},
    {id: 'second', date: '2027-01-11'},
    {id: 'backdated', date: '2026-12-31'},
  ];

  expect(sortNewestFirst(records).map(({id}) => id)).toEqual([
    'second',
    'first',
    'backdated',
  ]);
});
