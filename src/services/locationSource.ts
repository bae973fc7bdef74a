import type {Coordinate} from '@/shared/lib/geo';

export interface LocationFix extends Coordinate {
  accuracyMeters: number;
  /** 0 when unknown. */
  speedMetersPerSecond: number;
  /** Clockwise from north; null when unknown. Unreliable at low speed. */
  headingDegrees: number | null;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}

export type LocationFailure = 'denied' | 'unavailable';

export interface LocationListener {
  onFix: (fix: LocationFix) => void;
  onFailure: (failure: LocationFailure) => void;
}

export interface LocationSource {
  /**
   * Starts the single position watch, including the permission flow, and
   * returns the function that stops it. Fixes may follow a failure. The app
   * stops the watch in the background and starts another in the foreground.
   */
  watchPosition: (listener: LocationListener) => () => void;
}
