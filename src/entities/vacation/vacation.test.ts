import {
  buildCustomer,
  buildVacation,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '@test/builders';
import {
  endActiveVacations,
  formatDateRange,
  getActiveVacations,
} from './vacation';

const customer = buildCustomer();

describe('getActiveVacations', () => {
  test.each([
    [[TODAY, TOMORROW], TOMORROW],
    [[TOMORROW, TODAY], TOMORROW],
    [[null, TOMORROW], null],
    [[TOMORROW, null], null],
  ])('of the overlapping ends %j selects %s', (endDates, expected) => {
    const vacations = endDates.map(endDate =>
      buildVacation(customer, {endDate}),
    );

    expect(getActiveVacations(vacations, TODAY).get(customer.id).endDate).toBe(
      expected,
    );
  });
});

describe('endActiveVacations', () => {
  test('ends a running vacation yesterday', () => {
    const vacation = buildVacation(customer, {startDate: YESTERDAY});

    expect(endActiveVacations([vacation], customer.id, TODAY)).toEqual([
      {...vacation, endDate: YESTERDAY},
    ]);
  });

  test('deletes a vacation that began today', () => {
    const vacation = buildVacation(customer, {startDate: TODAY});

    expect(endActiveVacations([vacation], customer.id, TODAY)).toEqual([]);
  });

  test.each([
    ['an upcoming vacation', buildVacation(customer, {startDate: TOMORROW})],
    ['the vacation of another customer', buildVacation(buildCustomer())],
  ])('keeps %s', (_, vacation) => {
    expect(endActiveVacations([vacation], customer.id, TODAY)).toEqual([
      vacation,
    ]);
  });
});

test.each([
  [null, 'from 11 Jan'],
  [TODAY, '11 Jan'],
  [TOMORROW, '11 Jan – 12 Jan'],
])('formatDateRange with the end %s gives "%s"', (endDate, expected) => {
  expect(formatDateRange({startDate: TODAY, endDate})).toBe(expected);
});
