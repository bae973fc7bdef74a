import {
  getBearingDegrees,
  getDistanceMeters,
  toRadians,
  type Coordinate,
} from '@/shared/lib/geo';

const MAX_DISTANCE_METERS = 100;
const MIN_LATERAL_OFFSET_METERS = 5;
/** An error of this size in `heading` must not change the side. */
const HEADING_TOLERANCE_DEGREES = 8;

/** Returns null when the side is uncertain. */
export function getStreetSide(
  position: Coordinate,
  heading: number | null,
  house: Coordinate,
): 'left' | 'right' | null {
  const distance = getDistanceMeters(position, house);
  if (heading === null || distance > MAX_DISTANCE_METERS) {
    return null;
  }
  const relativeBearing = getBearingDegrees(position, house) - heading;
  const lateralOffset = distance * Math.sin(toRadians(relativeBearing));
  const minOffset = Math.max(
    MIN_LATERAL_OFFSET_METERS,
    distance * Math.sin(toRadians(HEADING_TOLERANCE_DEGREES)),
  );
  if (Math.abs(lateralOffset) < minOffset) {
    return null;
  }
  return lateralOffset > 0 ? 'right' : 'left';
}
