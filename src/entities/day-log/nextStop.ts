import type {Customer} from '@/entities/customer/customer';
import type {NextStopMode} from '@/entities/settings/settings';
import {getDistanceMeters, type Coordinate} from '@/shared/lib/geo';
import type {LogEntry} from './dayLog';
import type {Stop} from './stop';

export interface PendingStop extends Stop {
  customer: Customer;
  entry: LogEntry;
}

const SWITCH_MARGIN_METERS = 10;

export function isPendingStop(stop: Stop): stop is PendingStop {
  return stop.entry?.status === 'pending' && stop.customer !== null;
}

/**
 * Returns the first pending stop or, in mode "nearest" with a `position`, the
 * nearest one. `currentStop` stays until another is at least 10 m nearer.
 */
export function getNextStop(
  stops: readonly Stop[],
  mode: NextStopMode,
  position: Coordinate | null,
  currentStop: PendingStop | null = null,
): PendingStop | null {
  if (mode === 'routeOrder' || position === null) {
    return stops.find(isPendingStop) ?? null;
  }

  let nearestStop: PendingStop | null = null;
  let nearestDistance = Infinity;
  for (const stop of stops.filter(isPendingStop)) {
    const distance = getDistanceMeters(position, stop.customer);
    if (distance < nearestDistance) {
      nearestStop = stop;
      nearestDistance = distance;
    }
  }

  const isCurrentStopCloseEnough =
    currentStop !== null &&
    getDistanceMeters(position, currentStop.customer) - nearestDistance <
      SWITCH_MARGIN_METERS;
  return isCurrentStopCloseEnough ? currentStop : nearestStop;
}
