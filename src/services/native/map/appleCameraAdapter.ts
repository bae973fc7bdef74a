import type {Camera, LatLng} from 'react-native-maps';
import {toRadians} from '@/shared/lib/geo';
import {
  getCoordinateAtOffset,
  getMetersPerDp,
  getScreenOffset,
  TILE_SIZE,
  toWorldPoint,
  type Point,
  type Size,
} from '@/shared/lib/mapProjection';
import {
  fromLatLng,
  normalizeHeading,
  toLatLng,
  type CameraAdapter,
} from './cameraAdapter';

/** Undocumented; it serves only until the first measurement. */
const ESTIMATED_FIELD_OF_VIEW_DEGREES = 30;
const SAMPLE_DISTANCE_DP = 50;

/** Returns the zoom at which `from` and `to` are SAMPLE_DISTANCE_DP apart. */
function getZoomFromSample(from: LatLng, to: LatLng): number {
  const start = toWorldPoint(fromLatLng(from));
  const end = toWorldPoint(fromLatLng(to));
  const deltaX = Math.abs(end.x - start.x);
  // The shorter way may cross the antimeridian.
  const worldDistance = Math.hypot(
    Math.min(deltaX, 1 - deltaX),
    end.y - start.y,
  );
  return Math.log2(SAMPLE_DISTANCE_DP / worldDistance / TILE_SIZE);
}

function isSameCamera(a: Camera, b: Camera): boolean {
  return (
    a.center.latitude === b.center.latitude &&
    a.center.longitude === b.center.longitude &&
    a.altitude === b.altitude &&
    a.heading === b.heading
  );
}

/**
 * Apple Maps has an altitude in place of a zoom, and centers its camera in the
 * safe area. Neither relation is exposed, so `readCamera` measures both from
 * the map's projection, and `toNativeCamera` uses the latest measurement.
 */
export function createAppleCameraAdapter({width, height}: Size): CameraAdapter {
  /** The altitude divided by the meters per dp. */
  let focalLengthDp =
    height / 2 / Math.tan(toRadians(ESTIMATED_FIELD_OF_VIEW_DEGREES / 2));
  /** The screen offset of the native camera's center from the view's center. */
  let centerOffset: Point = {x: 0, y: 0};

  return {
    toNativeCamera(camera) {
      const center = getCoordinateAtOffset(camera, centerOffset);
      return {
        center: toLatLng(center),
        altitude: focalLengthDp * getMetersPerDp(center.lat, camera.zoom),
        heading: normalizeHeading(camera.heading),
        pitch: 0,
      };
    },

    async readCamera(map) {
      const x = width / 2;
      const y = height / 2;
      // The calls run separately, so the last one detects movement among them.
      const [nativeCamera, center, sample, finalCamera] = await Promise.all([
        map.getCamera(),
        map.coordinateForPoint({x, y}),
        map.coordinateForPoint({x: x + SAMPLE_DISTANCE_DP, y}),
        map.getCamera(),
      ]);
      const {altitude, heading} = nativeCamera;
      const zoom = getZoomFromSample(center, sample);
      if (
        !altitude ||
        !Number.isFinite(zoom) ||
        !isSameCamera(nativeCamera, finalCamera)
      ) {
        return null;
      }
      const camera = {center: fromLatLng(center), zoom, heading};
      const nativeCenter = fromLatLng(nativeCamera.center);
      focalLengthDp = altitude / getMetersPerDp(nativeCenter.lat, zoom);
      centerOffset = getScreenOffset(camera, nativeCenter);
      return camera;
    },
  };
}
