import {buildRoute} from '@test/builders';
import {getNextRouteOrder, moveCustomer, sortByRouteOrder} from './routeOrder';

const customers = buildRoute(4, index => ({
  id: 'abcd'[index],
  routeOrder: index * 10,
}));

const joinIds = records => records.map(({id}) => id).join('');

describe('moveCustomer', () => {
  test.each([
    ['a', 'after', 'c', 'bcad'],
    ['a', 'after', 'd', 'bcda'],
    ['d', 'before', 'a', 'dabc'],
    ['d', 'after', 'a', 'adbc'],
  ])('%s %s %s gives %s', (id, side, customerId, expected) => {
    const result = moveCustomer(customers, id, {side, customerId});

    expect(joinIds(sortByRouteOrder(result))).toBe(expected);
  });

  test('keeps the array in creation order', () => {
    const result = moveCustomer(customers, 'a', {
      side: 'after',
      customerId: 'd',
    });

    expect(joinIds(result)).toBe('abcd');
  });

  test.each([
    ['an unknown customer', 'x', 'a'],
    ['an unknown anchor', 'a', 'x'],
    ['a move relative to itself', 'a', 'a'],
  ])('ignores %s', (_, id, customerId) => {
    expect(moveCustomer(customers, id, {side: 'after', customerId})).toBe(
      customers,
    );
  });
});

describe('getNextRouteOrder', () => {
  test('starts at 0', () => {
    expect(getNextRouteOrder([])).toBe(0);
  });

  test('follows the highest number despite gaps', () => {
    expect(getNextRouteOrder(customers)).toBe(31);
  });
});
