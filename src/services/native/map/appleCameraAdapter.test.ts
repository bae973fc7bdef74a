import {
  getCoordinateAtOffset,
  getMetersPerDp,
} from '@/shared/lib/mapProjection';
import {createAppleCameraAdapter} from './appleCameraAdapter';
import {fromLatLng, toLatLng} from './cameraAdapter';

const SIZE = {width: 390, height: 760};
const CAMERA = {center: {lat: 40.72, lng: -73.74}, zoom: 17, heading: 0};

/** Shows `camera` with a field of view and a safe area unlike the estimates. */
function createMap(camera) {
  const nativeCenter = getCoordinateAtOffset(camera, {x: 0, y: 30});
  const nativeCamera = {
    center: toLatLng(nativeCenter),
    altitude: 1200 * getMetersPerDp(nativeCenter.lat, camera.zoom),
    heading: camera.heading,
    pitch: 0,
  };
  return {
    nativeCamera,
    getCamera: jest.fn(async () => nativeCamera),
    coordinateForPoint: jest.fn(async ({x, y}) =>
      toLatLng(
        getCoordinateAtOffset(camera, {
          x: x - SIZE.width / 2,
          y: y - SIZE.height / 2,
        }),
      ),
    ),
  };
}

test('estimates the altitude from a 30° field of view before any read', () => {
  const {altitude} = createAppleCameraAdapter(SIZE).toNativeCamera(CAMERA);

  const visibleMeters = SIZE.height * getMetersPerDp(40.72, 17);
  expect(altitude / visibleMeters).toBeCloseTo(1.866, 3);
});

describe.each([0, 90, 215])('at heading %d', heading => {
  const camera = {...CAMERA, heading};

  test('reads the Web Mercator zoom', async () => {
    const adapter = createAppleCameraAdapter(SIZE);

    const {zoom} = await adapter.readCamera(createMap(camera));

    expect(zoom).toBeCloseTo(17, 5);
  });

  test('reads the center of the whole view, not of the safe area', async () => {
    const adapter = createAppleCameraAdapter(SIZE);

    const {center} = await adapter.readCamera(createMap(camera));

    expect(center.lat).toBeCloseTo(CAMERA.center.lat, 8);
    expect(center.lng).toBeCloseTo(CAMERA.center.lng, 8);
  });

  test('applies a measurement to a different camera', async () => {
    const adapter = createAppleCameraAdapter(SIZE);
    await adapter.readCamera(
      createMap({center: {lat: 60, lng: 10}, zoom: 12, heading: 45}),
    );

    const {center, altitude} = adapter.toNativeCamera(camera);

    const expected = createMap(camera).nativeCamera;
    expect(altitude).toBeCloseTo(expected.altitude, 3);
    expect(center.latitude).toBeCloseTo(expected.center.latitude, 8);
    expect(center.longitude).toBeCloseTo(expected.center.longitude, 8);
  });
});

test('reads the zoom across the antimeridian', async () => {
  const map = createMap({center: {lat: 0, lng: 179}, zoom: 4, heading: 0});
  const {lng} = getCoordinateAtOffset(
    {center: fromLatLng(map.nativeCamera.center), zoom: 4, heading: 0},
    {x: 50, y: 0},
  );
  map.coordinateForPoint
    .mockResolvedValueOnce({latitude: 0, longitude: 179})
    .mockResolvedValueOnce({latitude: 0, longitude: lng - 360});

  const {zoom} = await createAppleCameraAdapter(SIZE).readCamera(map);

  expect(zoom).toBeCloseTo(4, 5);
});

test('discards a read during which the map moved', async () => {
  const map = createMap(CAMERA);
  map.getCamera.mockResolvedValueOnce({...map.nativeCamera, altitude: 5000});

  expect(await createAppleCameraAdapter(SIZE).readCamera(map)).toBeNull();
});

test('discards a read from a map without a projection', async () => {
  const map = createMap(CAMERA);
  map.coordinateForPoint.mockResolvedValue({latitude: 0, longitude: 0});

  expect(await createAppleCameraAdapter(SIZE).readCamera(map)).toBeNull();
});
