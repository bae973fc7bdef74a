import {STREET_ZOOM} from '@/shared/lib/mapZoom';
import {buildCoordinate, ORIGIN} from '@test/builders';
import {
  anchorCamera,
  CENTER_ANCHOR,
  getEdgeIndicator,
  getOverviewCamera,
  getVisibleCenter,
} from './cameraGeometry';

const LAYOUT = {width: 400, height: 800, topInset: 100, bottomInset: 300};

function buildCamera(heading = 0) {
  return anchorCamera(
    {center: ORIGIN, zoom: 17, heading},
    LAYOUT,
    CENTER_ANCHOR,
  );
}

test('getVisibleCenter inverts anchorCamera on a rotated map', () => {
  const {lat, lng} = getVisibleCenter(buildCamera(130), LAYOUT);

  expect(lat).toBeCloseTo(ORIGIN.lat, 8);
  expect(lng).toBeCloseTo(ORIGIN.lng, 8);
});

describe('getOverviewCamera', () => {
  test('keeps every coordinate in the uncovered area', () => {
    const coordinates = [ORIGIN, buildCoordinate({north: 5000, east: 900})];

    const camera = getOverviewCamera(coordinates, LAYOUT);

    expect(
      coordinates.map(target => getEdgeIndicator(camera, LAYOUT, target)),
    ).toEqual([null, null]);
  });

  test('stops at street zoom for a single coordinate', () => {
    expect(getOverviewCamera([ORIGIN], LAYOUT).zoom).toBe(STREET_ZOOM);
  });
});

describe('getEdgeIndicator', () => {
  test.each([
    [0, {north: 900}, 0],
    [0, {east: 900}, 90],
    [0, {east: -900}, -90],
    [90, {north: 900}, -90],
  ])('at heading %d° points to %j at %d°', (heading, offset, expected) => {
    const indicator = getEdgeIndicator(
      buildCamera(heading),
      LAYOUT,
      buildCoordinate(offset),
    );

    expect(indicator.angleDegrees).toBeCloseTo(expected);
  });

  test('points from above the card to a target under it', () => {
    const indicator = getEdgeIndicator(
      buildCamera(),
      LAYOUT,
      buildCoordinate({north: -250}),
    );

    expect(indicator.y).toBeLessThan(LAYOUT.height - LAYOUT.bottomInset);
  });
});
