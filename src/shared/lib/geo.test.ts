import {
  formatCoordinate,
  formatDistance,
  getBearingDegrees,
  getDistanceMeters,
  isFormattedCoordinate,
} from './geo';

const NULL_ISLAND = {lat: 0, lng: 0};

describe('getDistanceMeters', () => {
  test('measures a degree of latitude as 111,195 m', () => {
    expect(getDistanceMeters(NULL_ISLAND, {lat: 1, lng: 0})).toBeCloseTo(
      111_195,
      0,
    );
  });

  test('takes the short way across the antimeridian', () => {
    expect(
      getDistanceMeters({lat: 0, lng: 179.5}, {lat: 0, lng: -179.5}),
    ).toBeCloseTo(111_195, 0);
  });
});

test('getBearingDegrees measures west as -90°', () => {
  expect(getBearingDegrees(NULL_ISLAND, {lat: 0, lng: -1})).toBeCloseTo(-90);
});

test('formatCoordinate gives five decimals', () => {
  expect(formatCoordinate({lat: -33.9, lng: 151.123456})).toBe(
    '-33.90000, 151.12346',
  );
});

test.each([
  ['-33.90000, 151.12346', true],
  ['12, 14', false],
  ['41.50000, -93.90000 rear', false],
])('isFormattedCoordinate("%s") is %s', (text, expected) => {
  expect(isFormattedCoordinate(text)).toBe(expected);
});

test('formatDistance rounds to whole meters', () => {
  expect(formatDistance(41.6)).toBe('42 m');
});
