import {getCoordinateAtOffset} from '@/shared/lib/mapProjection';
import {
  fromLatLng,
  normalizeHeading,
  toLatLng,
  type CameraAdapter,
} from './cameraAdapter';

/**
 * Google Maps uses Web Mercator zoom, but its camera targets the center of the
 * area above `bottomPadding`: half of that padding above the view's center.
 */
export function createGoogleCameraAdapter(
  bottomPadding: number,
): CameraAdapter {
  const offsetY = bottomPadding / 2;
  return {
    toNativeCamera(camera) {
      return {
        center: toLatLng(getCoordinateAtOffset(camera, {x: 0, y: -offsetY})),
        zoom: camera.zoom,
        heading: normalizeHeading(camera.heading),
        pitch: 0,
      };
    },

    async readCamera(map) {
      const {center, zoom, heading} = await map.getCamera();
      if (zoom === undefined) {
        return null;
      }
      const paddedCamera = {center: fromLatLng(center), zoom, heading};
      return {
        center: getCoordinateAtOffset(paddedCamera, {x: 0, y: offsetY}),
        zoom,
        heading,
      };
    },
  };
}
