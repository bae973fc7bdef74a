import {buildCoordinate, buildCustomer, ORIGIN} from '@test/builders';
import {
  getKnownPapers,
  getNearbyStreets,
  getStreetCompletions,
} from './suggestions';

function buildNeighbor(address, north = 0) {
  return buildCustomer({address, ...buildCoordinate({north})});
}

describe('getNearbyStreets', () => {
  test('lists each street once, nearest first', () => {
    const customers = [
      buildNeighbor('1 Oak Lane', 90),
      buildNeighbor('2 Elm Street', 30),
      buildNeighbor('4 Elm Street', 60),
    ];

    expect(getNearbyStreets(customers, ORIGIN)).toEqual([
      'Elm Street',
      'Oak Lane',
    ]);
  });

  test.each([
    ['216-02 100th Avenue', '100th Avenue'],
    ['12a Oak Lane, Flat 2', 'Oak Lane'],
    ['5th Avenue', '5th Avenue'],
  ])('reads "%s" as the street "%s"', (address, expectedStreet) => {
    expect(getNearbyStreets([buildNeighbor(address)], ORIGIN)).toEqual([
      expectedStreet,
    ]);
  });

  test('omits a customer beyond 500 m', () => {
    expect(
      getNearbyStreets([buildNeighbor('1 Oak Lane', 501)], ORIGIN),
    ).toEqual([]);
  });

  test('omits a "Lat, Lng" address', () => {
    expect(
      getNearbyStreets([buildNeighbor('41.50000, -93.90000')], ORIGIN),
    ).toEqual([]);
  });
});

describe('getStreetCompletions', () => {
  const STREETS = ['Émile Road', 'Elm Street', 'Oak Lane', 'Pine Way'];

  test('ignores case and accents and keeps the house number', () => {
    expect(getStreetCompletions(STREETS, ' 7  EM')).toMatchObject([
      {address: '7 Émile Road', hasHouseNumber: true},
    ]);
  });

  test('offers the three nearest streets in place of "Lat, Lng"', () => {
    expect(getStreetCompletions(STREETS, '41.50000, -93.90000')).toHaveLength(
      3,
    );
  });

  test('offers nothing for a complete address', () => {
    expect(getStreetCompletions(STREETS, '7 Oak Lane')).toEqual([]);
  });
});

test('getKnownPapers lists each named paper once, newest first', () => {
  const customers = ['Herald', '', 'Times', 'Times'].map(paperType =>
    buildCustomer({paperType}),
  );

  expect(getKnownPapers(customers)).toEqual(['Times', 'Herald']);
});
