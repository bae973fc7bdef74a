import {act, fireEvent, screen} from '@testing-library/react-native';
import {getScreenOffset} from '@/shared/lib/mapProjection';
import {buildCoordinate, buildRoute} from './builders';
import {withinRegion} from './interactions';

/** The frame of the safe-area mock, which the map fills. */
export const MAP_SIZE = {width: 320, height: 640};

/** Returns `count` customers on a square grid that is centered on `ORIGIN`. */
export function buildGrid(count: number, spacingMeters: number) {
  const sideCount = Math.ceil(Math.sqrt(count));
  return buildRoute(count, index =>
    buildCoordinate({
      north: (Math.floor(index / sideCount) - sideCount / 2) * spacingMeters,
      east: ((index % sideCount) - sideCount / 2) * spacingMeters,
    }),
  );
}

/** Returns where `map` draws `coordinate`, in whole dp from its top left. */
export function getScreenPoint(map, coordinate) {
  const {x, y} = getScreenOffset(map.getCamera(), coordinate);
  return {
    x: Math.round(MAP_SIZE.width / 2 + x),
    y: Math.round(MAP_SIZE.height / 2 + y),
  };
}

/** Counts the mounted stop markers and cluster markers. */
export function countMarkers() {
  return withinRegion('Route map').queryAllByLabelText(
    /^(Stop \d+, |\d+ stops$)/,
  ).length;
}

/** Reports a measured `height` for the card with `label`. */
export function resizeCard(label: string, height: number) {
  const layout = {x: 0, y: 0, width: MAP_SIZE.width, height};
  return act(async () =>
    fireEvent(screen.getByLabelText(label), 'layout', {nativeEvent: {layout}}),
  );
}
