import {
  getBearingDegrees,
  getDistanceMeters,
  type Coordinate,
} from '@/shared/lib/geo';
import {toCoordinate, type GridPoint} from '../map/neighborhood';
import type {TrackPoint} from '../services/drive';
import {getCyclicItem} from './random';
import type {Route} from './route';

const MEAN_SPEED_METERS_PER_SECOND = 4;
const STOP_SECONDS = 2;
const APPROACH_DISTANCE_METERS = 40;

/** Returns one point a second: the vehicle accelerates, brakes and waits. */
function createLeg(from: GridPoint, to: GridPoint): TrackPoint[] {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const drivingSeconds = Math.ceil(length / MEAN_SPEED_METERS_PER_SECOND);

  function getPosition(second: number): Coordinate {
    const elapsedFraction = Math.min(second / drivingSeconds, 1);
    const progress = (1 - Math.cos(Math.PI * elapsedFraction)) / 2;
    return toCoordinate({
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    });
  }

  const bearing = getBearingDegrees(toCoordinate(from), toCoordinate(to));
  return Array.from({length: drivingSeconds + STOP_SECONDS}, (_, second) => {
    const position = getPosition(second + 1);
    return {
      ...position,
      speedMetersPerSecond: getDistanceMeters(getPosition(second), position),
      headingDegrees: (bearing + 360) % 360,
    };
  });
}

/** Returns one lap of `route`, which ends where it starts. */
export function createTrack({waypoints}: Route): TrackPoint[] {
  return waypoints.flatMap((waypoint, index) =>
    createLeg(waypoint, getCyclicItem(waypoints, index + 1)),
  );
}

/** Returns the index in `track` shortly before it passes `target`. */
export function findApproachIndex(
  track: TrackPoint[],
  target: Coordinate,
): number {
  const distances = track.map(point => getDistanceMeters(point, target));
  const nearestIndex = distances.indexOf(Math.min(...distances));
  const approachIndex = distances
    .slice(0, nearestIndex)
    .findLastIndex(distance => distance >= APPROACH_DISTANCE_METERS);
  return Math.max(approachIndex, 0);
}
