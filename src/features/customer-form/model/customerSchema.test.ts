import {buildCustomer} from '@test/builders';
import {customerSchema} from './customerSchema';
import {getCustomerValues} from './customerValues';

function isValid(overrides) {
  return customerSchema.isValidSync({
    ...getCustomerValues(buildCustomer()),
    ...overrides,
  });
}

describe.each([
  ['name', 80],
  ['address', 200],
  ['paperType', 40],
  ['notes', 500],
])('%s', (field, maxLength) => {
  test(`accepts ${maxLength} characters between spaces`, () => {
    expect(isValid({[field]: ` ${'x'.repeat(maxLength)} `})).toBe(true);
  });

  test(`rejects ${maxLength + 1} characters`, () => {
    expect(isValid({[field]: 'x'.repeat(maxLength + 1)})).toBe(false);
  });
});

test.each([
  {address: 'A'},
  {days: [0]},
  {copies: '1'},
  {copies: '20'},
  {targetTime: null},
  {targetTime: '00:00'},
  {targetTime: '23:59'},
  {paperType: ''},
])('accepts %j', overrides => {
  expect(isValid(overrides)).toBe(true);
});

test.each([
  {address: ''},
  {address: ' \t'},
  {days: []},
  {copies: '0'},
  {copies: '21'},
  {copies: ''},
  {copies: '-1'},
  {copies: '1.5'},
  {copies: '1e1'},
  {targetTime: '24:00'},
  {targetTime: '05:60'},
  {targetTime: '5:30'},
])('rejects %j', overrides => {
  expect(isValid(overrides)).toBe(false);
});
