import {
  buildCoordinate,
  buildDayLog,
  buildRoute,
  ORIGIN,
  TODAY,
} from '@test/builders';
import {getNextStop} from './nextStop';
import {getLogStops} from './stop';

/** The stops are 20 m, 40 m and 60 m north of the origin. */
function buildStops(results = []) {
  const customers = buildRoute(3);
  return getLogStops(
    buildDayLog(TODAY, customers, results).entries,
    customers,
    [],
  );
}

describe('in route order', () => {
  test('passes over delivered and skipped stops', () => {
    expect(
      getNextStop(buildStops(['05:00', 'skipped']), 'routeOrder', ORIGIN)
        .number,
    ).toBe(3);
  });

  test('returns null when no stop is pending', () => {
    expect(
      getNextStop(
        buildStops(['05:00', '05:01', 'skipped']),
        'routeOrder',
        null,
      ),
    ).toBeNull();
  });
});

describe('in nearest mode', () => {
  test('returns the nearest pending stop', () => {
    const stops = buildStops(['pending', 'pending', '05:00']);

    expect(
      getNextStop(stops, 'nearest', buildCoordinate({north: 60})).number,
    ).toBe(2);
  });

  test('uses route order without a position', () => {
    const stops = buildStops();

    expect(getNextStop(stops, 'nearest', null, stops[2]).number).toBe(1);
  });

  test.each([
    [34.9, 1],
    [35.1, 2],
  ])('at %d m north after stop 1 returns stop %d', (north, expectedNumber) => {
    const stops = buildStops();

    expect(
      getNextStop(stops, 'nearest', buildCoordinate({north}), stops[0]).number,
    ).toBe(expectedNumber);
  });
});
