import {TODAY, TOMORROW, YESTERDAY} from '@test/builders';
import {vacationSchema} from './vacationSchema';

beforeEach(() => jest.useFakeTimers({now: new Date(`${TODAY}T05:12:00`)}));

test.each([
  ['no end', TODAY, null],
  ['an end on the first day', TOMORROW, TOMORROW],
  ['an end today', YESTERDAY, TODAY],
])('accepts %s', (_, startDate, endDate) => {
  expect(vacationSchema.isValidSync({startDate, endDate})).toBe(true);
});

test.each([
  ['an end before the first day', TOMORROW, TODAY, /before the first day/],
  ['an end yesterday', YESTERDAY, YESTERDAY, /already passed/],
])('refuses %s', (_, startDate, endDate, message) => {
  expect(() => vacationSchema.validateSync({startDate, endDate})).toThrow(
    message,
  );
});
