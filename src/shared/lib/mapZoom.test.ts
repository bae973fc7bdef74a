import {getMetersPerDp} from './mapProjection';
import {canPickHouse, clampZoom, MAX_ZOOM, MIN_ZOOM} from './mapZoom';

test.each([
  [MIN_ZOOM - 1, MIN_ZOOM],
  [12.5, 12.5],
  [MAX_ZOOM + 1, MAX_ZOOM],
])('clampZoom(%d) is %d', (zoom, expectedZoom) => {
  expect(clampZoom(zoom)).toBe(expectedZoom);
});

test.each([
  [2999, true],
  [3001, false],
])('canPickHouse with %d m in view is %s', (spanMeters, expected) => {
  const camera = {center: {lat: 50, lng: 0}, zoom: 14, heading: 0};

  expect(canPickHouse(camera, spanMeters / getMetersPerDp(50, 14))).toBe(
    expected,
  );
});
