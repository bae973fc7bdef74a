import {getScheduleStops} from '@/entities/day-log/stop';
import {buildRoute} from '@test/builders';
import {getDropPosition} from './reorder';

/** Returns the stops of the customers a to d. */
function buildStops(deletedId = '') {
  const customers = buildRoute(4, index => ({id: 'abcd'[index]}));
  return getScheduleStops(customers).map(stop =>
    stop.customerId === deletedId ? {...stop, customer: null} : stop,
  );
}

describe('getDropPosition', () => {
  test.each([
    [0, 2, 'after', 'c'],
    [0, 3, 'after', 'd'],
    [3, 1, 'after', 'a'],
    [2, 0, 'before', 'a'],
  ])('from %i to %i is %s %s', (fromIndex, toIndex, side, customerId) => {
    expect(getDropPosition(buildStops(), fromIndex, toIndex)).toEqual({
      side,
      customerId,
    });
  });

  test.each([-1, 4])('returns null for the index %i', toIndex => {
    expect(getDropPosition(buildStops(), 1, toIndex)).toBeNull();
  });

  test('passes over a deleted predecessor', () => {
    expect(getDropPosition(buildStops('b'), 3, 2)).toEqual({
      side: 'after',
      customerId: 'a',
    });
  });
});
