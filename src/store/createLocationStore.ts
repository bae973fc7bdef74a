import {createStore} from 'zustand';
import type {
  LocationFailure,
  LocationFix,
  LocationSource,
} from '@/services/locationSource';
import {getDistanceMeters, type Coordinate} from '@/shared/lib/geo';

const MAX_FIX_AGE_MS = 30_000;
const MAX_ACCURACY_METERS = 100;
/** In m/s. A stationary phone reports lower speeds and arbitrary headings. */
const MIN_MOVING_SPEED = 1.5;
const JITTER_RADIUS_METERS = 20;

export interface LocationState {
  status: 'searching' | 'tracking' | LocationFailure;
  /** The latest fix of any age or accuracy; null after a failure. */
  lastFix: LocationFix | null;
  /** `lastFix` while it is recent and accurate enough for distances. */
  position: Coordinate | null;
  /**
   * As `position`, but constant while the driver is stationary and through up
   * to 30 s of inaccurate fixes.
   */
  stablePosition: Coordinate | null;
  /** The timestamp of the latest fix that was accurate enough for distances. */
  lastAccurateFixTime: number;
  /** The direction of travel; null below 1.5 m/s. */
  heading: number | null;
  /** The latest non-null `heading`. */
  lastHeading: number;
}

export type LocationStore = ReturnType<typeof createLocationStore>;

const NO_POSITION = {position: null, stablePosition: null, heading: null};

function reduceFix(state: LocationState, fix: LocationFix): LocationState {
  if (fix.accuracyMeters > MAX_ACCURACY_METERS) {
    const isBriefLoss =
      fix.timestamp - state.lastAccurateFixTime <= MAX_FIX_AGE_MS;
    return {
      ...state,
      ...NO_POSITION,
      status: 'tracking',
      lastFix: fix,
      stablePosition: isBriefLoss ? state.stablePosition : null,
    };
  }
  const isMoving = fix.speedMetersPerSecond >= MIN_MOVING_SPEED;
  const heading = isMoving ? fix.headingDegrees : null;
  const isStationary =
    state.stablePosition !== null &&
    !isMoving &&
    getDistanceMeters(state.stablePosition, fix) < JITTER_RADIUS_METERS;
  return {
    status: 'tracking',
    lastFix: fix,
    position: fix,
    stablePosition: isStationary ? state.stablePosition : fix,
    lastAccurateFixTime: fix.timestamp,
    heading,
    lastHeading: heading ?? state.lastHeading,
  };
}

export function createLocationStore(locationSource: LocationSource) {
  const store = createStore<LocationState>(() => ({
    ...NO_POSITION,
    status: 'searching',
    lastFix: null,
    lastAccurateFixTime: 0,
    lastHeading: 0,
  }));
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function expireFix() {
    store.setState({...NO_POSITION, status: 'searching'});
  }

  function scheduleFixExpiry() {
    clearTimeout(expiryTimer);
    const {lastFix} = store.getState();
    if (!lastFix) {
      return;
    }
    const remainingMs = lastFix.timestamp + MAX_FIX_AGE_MS - Date.now();
    if (remainingMs < 0) {
      expireFix();
    } else {
      expiryTimer = setTimeout(expireFix, remainingMs + 1);
    }
  }

  /** Returns the function that stops the watch. */
  function startWatch(): () => void {
    // Permission may have been granted since; the source repeats a refusal.
    if (store.getState().status === 'denied') {
      store.setState({status: 'searching'});
    }
    scheduleFixExpiry();
    const stopWatch = locationSource.watchPosition({
      onFix(fix) {
        store.setState(state => reduceFix(state, fix));
        scheduleFixExpiry();
      },
      onFailure(status) {
        clearTimeout(expiryTimer);
        store.setState({...NO_POSITION, status, lastFix: null});
      },
    });
    return () => {
      clearTimeout(expiryTimer);
      stopWatch();
    };
  }

  return {...store, startWatch};
}
