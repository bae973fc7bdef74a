import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {
  LocationFailure,
  LocationFix,
  LocationListener,
} from '../../locationSource';

/** Both platforms emit "unavailable" for gaps that are too short to report. */
export const UNAVAILABLE_DELAY_MS = 5000;
export const RESTART_TIMEOUT_MS = 15_000;

const PERMISSION_DENIED_CODE = 1;
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  maximumAge: 0,
};

export function toLocationFailure({code}: GeolocationError): LocationFailure {
  return code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable';
}

function toLocationFix({coords, timestamp}: GeolocationResponse): LocationFix {
  const isAndroid = Platform.OS === 'android';
  const heading = coords.heading ?? -1;
  // An unknown heading or speed is 0 on Android and negative on iOS.
  const hasHeading = isAndroid ? heading > 0 : heading >= 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    speedMetersPerSecond: Math.max(0, coords.speed ?? 0),
    headingDegrees: hasHeading ? heading : null,
    // Android's fixes are never cached (`maximumAge`), but can carry satellite
    // time, which is not comparable with the system clock.
    timestamp: isAndroid ? Date.now() : timestamp,
  };
}

/**
 * Runs the library's watch and returns the function that stops it. The watch
 * restarts after RESTART_TIMEOUT_MS without a fix, because on Android one that
 * started with location services off never receives any.
 */
export function startPositionWatch(listener: LocationListener): () => void {
  let watchId: number;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let unavailableTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelUnavailableReport() {
    clearTimeout(unavailableTimer);
    unavailableTimer = undefined;
  }

  function scheduleRestart() {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      Geolocation.clearWatch(watchId);
      startWatch();
    }, RESTART_TIMEOUT_MS);
  }

  function handlePosition(position: GeolocationResponse) {
    // iOS marks an invalid coordinate with a negative accuracy.
    if (position.coords.accuracy < 0) {
      return;
    }
    cancelUnavailableReport();
    scheduleRestart();
    listener.onFix(toLocationFix(position));
  }

  function handleError(error: GeolocationError) {
    if (toLocationFailure(error) === 'denied') {
      cancelUnavailableReport();
      listener.onFailure('denied');
    } else {
      unavailableTimer ??= setTimeout(
        () => listener.onFailure('unavailable'),
        UNAVAILABLE_DELAY_MS,
      );
    }
  }

  function startWatch() {
    watchId = Geolocation.watchPosition(
      handlePosition,
      handleError,
      WATCH_OPTIONS,
    );
    scheduleRestart();
  }

  startWatch();
  return () => {
    cancelUnavailableReport();
    clearTimeout(restartTimer);
    Geolocation.clearWatch(watchId);
  };
}
