import {
  getCoordinateAtOffset,
  getMetersPerDp,
  getScreenOffset,
  toWorldPoint,
} from './mapProjection';

const CAMERA = {center: {lat: 0, lng: 0}, zoom: 0, heading: 0};

test('toWorldPoint maps the north-west limit of Web Mercator to 0, 0', () => {
  expect(toWorldPoint({lat: 85.0511, lng: -180})).toEqual({
    x: 0,
    y: expect.closeTo(0, 5),
  });
});

test.each([
  [0, 64, 0],
  [90, 0, -64],
  [180, -64, 0],
])('at heading %d°, a coordinate to the east is at %d, %d', (heading, x, y) => {
  expect(getScreenOffset({...CAMERA, heading}, {lat: 0, lng: 90})).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('getCoordinateAtOffset inverts getScreenOffset', () => {
  const camera = {center: {lat: -33.9, lng: 151.2}, zoom: 17.5, heading: 215};

  const coordinate = getCoordinateAtOffset(camera, {x: 120, y: -45});

  expect(getScreenOffset(camera, coordinate)).toEqual({
    x: expect.closeTo(120),
    y: expect.closeTo(-45),
  });
});

test('getMetersPerDp at 60° is half of the equator’s 156,543 m', () => {
  expect(getMetersPerDp(60, 0)).toBeCloseTo(156_543 / 2, 0);
});
