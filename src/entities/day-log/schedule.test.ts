import {
  buildCustomer,
  buildVacation,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '@test/builders';
import {isScheduledOnDate} from './schedule';

test.each([
  [[1], TODAY, true],
  [[1], TOMORROW, false],
  [[0], YESTERDAY, true],
])('days %j on %s: %s', (days, date, expected) => {
  expect(isScheduledOnDate(buildCustomer({days}), [], date)).toBe(expected);
});

test.each([
  ['the day before', '2027-01-10', true],
  ['the first day', '2027-01-11', false],
  ['the last day', '2027-01-13', false],
  ['the day after', '2027-01-14', true],
])('vacation bounds are inclusive: %s', (_, date, expected) => {
  const customer = buildCustomer();
  const vacation = buildVacation(customer, {
    startDate: '2027-01-11',
    endDate: '2027-01-13',
  });

  expect(isScheduledOnDate(customer, [vacation], date)).toBe(expected);
});

test('a vacation without an end covers every later date', () => {
  const customer = buildCustomer();

  expect(
    isScheduledOnDate(customer, [buildVacation(customer)], '2040-01-01'),
  ).toBe(false);
});

test('the vacation of another customer has no effect', () => {
  const vacations = [buildVacation(buildCustomer())];

  expect(isScheduledOnDate(buildCustomer(), vacations, TODAY)).toBe(true);
});
