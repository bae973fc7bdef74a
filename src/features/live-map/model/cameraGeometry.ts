import {toDegrees, type Coordinate} from '@/shared/lib/geo';
import {
  fromWorldPoint,
  getCoordinateAtOffset,
  getScreenOffset,
  TILE_SIZE,
  toWorldPoint,
  type MapCamera,
  type Size,
} from '@/shared/lib/mapProjection';
import {clampZoom, STREET_ZOOM, WORLD_CAMERA} from '@/shared/lib/mapZoom';

/** The map view's size, and the heights that the overlays cover, in dp. */
export interface MapLayout extends Size {
  topInset: number;
  bottomInset: number;
}

/** Positions in the uncovered area, as a fraction of its height from the top. */
export const CENTER_ANCHOR = 0.5;
export const HEADING_UP_ANCHOR = 0.72;

const FIT_MARGIN = {x: 72, y: 24};
/** On a short screen the route may extend under the overlays. */
const MIN_FIT_HEIGHT = 240;
const EDGE_MARGIN = {x: 16, y: 12};
/** Keeps the indicator clear of the overlays and the controls on the right. */
const INDICATOR_MARGIN = {left: 34, right: 92, y: 32};

export function getVisibleHeight({
  height,
  topInset,
  bottomInset,
}: MapLayout): number {
  return Math.max(0, height - topInset - bottomInset);
}

function getAnchorY(layout: MapLayout, anchor: number): number {
  return layout.topInset + getVisibleHeight(layout) * anchor;
}

/** Returns `camera`, panned so that its center appears at `anchor`. */
export function anchorCamera(
  camera: MapCamera,
  layout: MapLayout,
  anchor: number,
): MapCamera {
  const y = layout.height / 2 - getAnchorY(layout, anchor);
  return {...camera, center: getCoordinateAtOffset(camera, {x: 0, y})};
}

/** Returns the coordinate at the center of the uncovered area. */
export function getVisibleCenter(
  camera: MapCamera,
  layout: MapLayout,
): Coordinate {
  const y = getAnchorY(layout, CENTER_ANCHOR) - layout.height / 2;
  return getCoordinateAtOffset(camera, {x: 0, y});
}

/** Fits `coordinates` into the uncovered area; without any, a wide view. */
export function getOverviewCamera(
  coordinates: readonly Coordinate[],
  layout: MapLayout,
): MapCamera {
  if (coordinates.length === 0) {
    return WORLD_CAMERA;
  }
  const points = coordinates.map(toWorldPoint);
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const [minX, maxX] = [Math.min(...xs), Math.max(...xs)];
  const [minY, maxY] = [Math.min(...ys), Math.max(...ys)];
  const worldSize = Math.min(
    Math.max(1, layout.width - 2 * FIT_MARGIN.x) / (maxX - minX),
    Math.max(MIN_FIT_HEIGHT, getVisibleHeight(layout) - 2 * FIT_MARGIN.y) /
      (maxY - minY),
  );
  const camera = {
    center: fromWorldPoint({x: (minX + maxX) / 2, y: (minY + maxY) / 2}),
    zoom: clampZoom(Math.min(STREET_ZOOM, Math.log2(worldSize / TILE_SIZE))),
    heading: 0,
  };
  return anchorCamera(camera, layout, CENTER_ANCHOR);
}

/**
 * Returns the indicator's center in the view, and its angle clockwise from up.
 * Returns null while `target` is inside the uncovered area.
 */
export function getEdgeIndicator(
  camera: MapCamera,
  layout: MapLayout,
  target: Coordinate,
) {
  const origin = {x: layout.width / 2, y: getAnchorY(layout, CENTER_ANCHOR)};
  const offset = getScreenOffset(camera, target);
  const dx = offset.x;
  const dy = offset.y + layout.height / 2 - origin.y;
  const halfHeight = getVisibleHeight(layout) / 2;
  if (
    Math.abs(dx) <= origin.x - EDGE_MARGIN.x &&
    Math.abs(dy) <= Math.max(EDGE_MARGIN.y, halfHeight - EDGE_MARGIN.y)
  ) {
    return null;
  }
  const maxDx =
    origin.x - (dx > 0 ? INDICATOR_MARGIN.right : INDICATOR_MARGIN.left);
  const maxDy = Math.max(1, halfHeight - INDICATOR_MARGIN.y);
  const scale = Math.min(maxDx / Math.abs(dx), maxDy / Math.abs(dy));
  return {
    x: origin.x + dx * scale,
    y: origin.y + dy * scale,
    angleDegrees: toDegrees(Math.atan2(dx, -dy)),
  };
}
