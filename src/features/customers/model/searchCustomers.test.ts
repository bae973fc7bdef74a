import {buildCustomer} from '@test/builders';
import {searchCustomers} from './searchCustomers';

function searchAddresses(addresses, query) {
  const customers = addresses.map(address => buildCustomer({address}));
  return searchCustomers(customers, query).map(({address}) => address);
}

test.each([
  'jose',
  'JOSÉ',
  '  rue   josé ',
  'eglise 12',
  'obrien',
  'O’Brien',
  'brien',
  '12b',
  '12 B',
  '#12',
  'St. Pierre',
  '12, rue',
])('"%s" finds the customer', query => {
  const customer = buildCustomer({
    name: "José O'Brien",
    address: '12B Rue de l’Église, St-Pierre',
  });

  expect(searchCustomers([customer], query)).toEqual([customer]);
});

test('every word must match', () => {
  expect(searchAddresses(['1 Oak Road', '1 Elm Road'], 'oak road')).toEqual([
    '1 Oak Road',
  ]);
});

test('a number does not match inside another number', () => {
  expect(searchAddresses(['112 Oak', '12 Oak'], '12')).toEqual(['12 Oak']);
});

test('the exact number comes before longer numbers', () => {
  expect(searchAddresses(['128 Oak', '120 Oak', '12 Oak'], '12')).toEqual([
    '12 Oak',
    '128 Oak',
    '120 Oak',
  ]);
});

test('a blank query keeps every customer in order', () => {
  expect(searchAddresses(['2 Oak', '1 Oak'], '  ')).toEqual(['2 Oak', '1 Oak']);
});
