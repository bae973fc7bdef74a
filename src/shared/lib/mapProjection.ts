import {toDegrees, toRadians, type Coordinate} from './geo';

export interface MapCamera {
  /** The coordinate at the center of the whole map view. */
  center: Coordinate;
  /** Web Mercator zoom: the world is 256 × 2^zoom dp wide. */
  zoom: number;
  /** The direction at the top of the view, in degrees clockwise from north. */
  heading: number;
}

/** In dp; x increases to the right and y downwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export const TILE_SIZE = 256;
const EQUATOR_LENGTH_METERS = 40_075_017;

function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Projects to Web Mercator, in 0..1 on both axes. */
export function toWorldPoint({lat, lng}: Coordinate): Point {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI),
  };
}

export function fromWorldPoint({x, y}: Point): Coordinate {
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))),
    lng: (x - 0.5) * 360,
  };
}

function rotatePoint({x, y}: Point, degrees: number): Point {
  const cos = Math.cos(toRadians(degrees));
  const sin = Math.sin(toRadians(degrees));
  return {x: x * cos - y * sin, y: x * sin + y * cos};
}

/** Returns the screen offset of `coordinate` from the center of the view. */
export function getScreenOffset(
  camera: MapCamera,
  coordinate: Coordinate,
): Point {
  const worldSize = getWorldSize(camera.zoom);
  const center = toWorldPoint(camera.center);
  const target = toWorldPoint(coordinate);
  return rotatePoint(
    {
      x: (target.x - center.x) * worldSize,
      y: (target.y - center.y) * worldSize,
    },
    -camera.heading,
  );
}

/** The inverse of `getScreenOffset`. */
export function getCoordinateAtOffset(
  camera: MapCamera,
  offset: Point,
): Coordinate {
  const worldSize = getWorldSize(camera.zoom);
  const center = toWorldPoint(camera.center);
  const worldOffset = rotatePoint(offset, camera.heading);
  return fromWorldPoint({
    x: center.x + worldOffset.x / worldSize,
    y: center.y + worldOffset.y / worldSize,
  });
}

export function getMetersPerDp(lat: number, zoom: number): number {
  return (
    (EQUATOR_LENGTH_METERS * Math.cos(toRadians(lat))) / getWorldSize(zoom)
  );
}
