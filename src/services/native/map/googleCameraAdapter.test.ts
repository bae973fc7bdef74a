import {getScreenOffset} from '@/shared/lib/mapProjection';
import {fromLatLng} from './cameraAdapter';
import {createGoogleCameraAdapter} from './googleCameraAdapter';

const CAMERA = {center: {lat: 40.72, lng: -73.74}, zoom: 17, heading: 0};

test.each([0, 90, 215])(
  'targets the center of the unpadded area at heading %d',
  heading => {
    const camera = {...CAMERA, heading};

    const {center} = createGoogleCameraAdapter(300).toNativeCamera(camera);

    const offset = getScreenOffset(camera, fromLatLng(center));
    expect(offset.x).toBeCloseTo(0);
    expect(offset.y).toBeCloseTo(-150);
  },
);

test.each([0, 90, 215])(
  'reads the center of the whole view at heading %d',
  async heading => {
    const adapter = createGoogleCameraAdapter(300);
    const nativeCamera = adapter.toNativeCamera({...CAMERA, heading});

    const camera = await adapter.readCamera({
      getCamera: async () => nativeCamera,
    });

    expect(camera.center.lat).toBeCloseTo(CAMERA.center.lat, 8);
    expect(camera.center.lng).toBeCloseTo(CAMERA.center.lng, 8);
  },
);

test('includes the fields that initialCamera requires', () => {
  expect(createGoogleCameraAdapter(0).toNativeCamera(CAMERA)).toMatchObject({
    zoom: 17,
    heading: 0,
    pitch: 0,
  });
});

test('converts a negative heading', () => {
  const adapter = createGoogleCameraAdapter(0);

  expect(adapter.toNativeCamera({...CAMERA, heading: -90}).heading).toBe(270);
});
