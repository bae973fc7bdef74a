import {assert, integer, property} from 'fast-check';
import {formatAmount, parseAmount} from './money';

describe('parseAmount', () => {
  test.each([
    ['5', 500],
    ['5.', 500],
    ['2.5', 250],
    ['2,50', 250],
    ['2, 50', 250],
    ['.50', 50],
    ['19.99', 1999],
    ['$5', 500],
    [' $ 5 ', 500],
    ['5 €', 500],
    ['1,234.50', 123_450],
    ['1.234,50', 123_450],
    ['1 234,50', 123_450],
  ])('reads "%s" as %i cents', (text, cents) => {
    expect(parseAmount(text)).toEqual({cents});
  });

  test.each([
    ['', 'empty'],
    ['$', 'empty'],
    ['1,234', 'ambiguous'],
    ['1.234', 'ambiguous'],
    ['0.125', 'tooManyDecimals'],
    ['-5', 'negative'],
    ['.', 'invalid'],
    ['5 50', 'invalid'],
    ['1.2.3', 'invalid'],
    ['1e3', 'invalid'],
  ])('refuses "%s" as %s', (text, error) => {
    expect(parseAmount(text)).toEqual({error});
  });

  test('reads back every formatted amount', () => {
    assert(
      property(integer({min: 1, max: 999_999}), cents => {
        expect(parseAmount(formatAmount(cents))).toEqual({cents});
      }),
    );
  });
});

test.each([
  [5, '0.05'],
  [750, '7.50'],
  [99_999, '999.99'],
  [123_456_700, '1,234,567.00'],
])('formatAmount formats %i cents as %s', (cents, expected) => {
  expect(formatAmount(cents)).toBe(expected);
});
