import type {RoutePosition} from '@/entities/customer/routeOrder';
import type {Stop} from '@/entities/day-log/stop';

/**
 * Returns the route position of the stop that moves from `fromIndex` to
 * `toIndex`: after its new predecessor, or before its successor when first.
 * Stops of deleted customers have no position and are passed over.
 */
export function getDropPosition(
  stops: readonly Stop[],
  fromIndex: number,
  toIndex: number,
): RoutePosition | null {
  if (toIndex < 0 || toIndex >= stops.length) {
    return null;
  }
  const otherStops = stops.filter((_, index) => index !== fromIndex);
  const predecessor = otherStops
    .slice(0, toIndex)
    .filter(stop => stop.customer)
    .at(-1);
  if (predecessor) {
    return {side: 'after', customerId: predecessor.customerId};
  }
  const successor = otherStops.find(stop => stop.customer);
  return successor ? {side: 'before', customerId: successor.customerId} : null;
}

/**
 * Returns the index of the nearest stop with a customer in the direction of
 * `step`. The result is out of range when there is none.
 */
export function getAdjacentIndex(
  stops: readonly Stop[],
  index: number,
  step: -1 | 1,
): number {
  let adjacentIndex = index + step;
  while (stops[adjacentIndex]?.customer === null) {
    adjacentIndex += step;
  }
  return adjacentIndex;
}
