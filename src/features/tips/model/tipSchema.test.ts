import {TODAY} from '@test/builders';
import {tipSchema} from './tipSchema';

function validateTip(overrides) {
  return tipSchema.validateSync({
    amount: '5',
    date: TODAY,
    note: '',
    ...overrides,
  });
}

test.each(['0.01', '9999.99', '9,999.99'])('accepts the amount %s', amount => {
  expect(() => validateTip({amount})).not.toThrow();
});

test.each([
  ['0.00', 'Enter an amount from 0.01 to 9,999.99.'],
  ['10000', 'Enter an amount from 0.01 to 9,999.99.'],
  ['-5', 'Enter an amount from 0.01 to 9,999.99.'],
  [' ', 'Enter the amount.'],
  ['0.005', 'Use at most two decimals, like 2.50.'],
  ['1,234', '“1,234” could mean thousands or decimals.'],
  ['five', 'Enter the amount as a number, like 2.50.'],
])('refuses the amount "%s"', (amount, message) => {
  expect(() => validateTip({amount})).toThrow(message);
});

test('accepts a note of 500 characters', () => {
  expect(() => validateTip({note: 'a'.repeat(500)})).not.toThrow();
});

test('refuses a note of 501 characters', () => {
  expect(() => validateTip({note: 'a'.repeat(501)})).toThrow(
    'Keep the note to 500 characters (1 too many).',
  );
});
