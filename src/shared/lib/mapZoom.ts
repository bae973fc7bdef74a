import {getMetersPerDp, type MapCamera} from './mapProjection';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;
/** The default while driving: markers 14 m apart do not overlap. */
export const STREET_ZOOM = 18;
/** Shows a few houses: the default for placing a pin. */
export const HOUSE_ZOOM = 18.5;
export const ZOOM_DURATION_MS = 300;

export const WORLD_CAMERA: MapCamera = {
  center: {lat: 40, lng: -45},
  zoom: MIN_ZOOM,
  heading: 0,
};

const MAX_HOUSE_PICKING_SPAN_METERS = 3000;

export function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

export function canPickHouse(camera: MapCamera, viewWidth: number): boolean {
  const spanMeters = viewWidth * getMetersPerDp(camera.center.lat, camera.zoom);
  return spanMeters <= MAX_HOUSE_PICKING_SPAN_METERS;
}
