import Geolocation from '@react-native-community/geolocation';
import type {
  LocationFailure,
  LocationListener,
  LocationSource,
} from '../../locationSource';
import {startPositionWatch, toLocationFailure} from './positionWatch';

function ignoreResult() {}

/**
 * `requestAuthorization` calls back once at launch and otherwise only on the
 * next change of status, and a watch without authorization is silent. So the
 * watch never waits for the request, and a refusal is kept for later watches.
 */
export function createIosLocationSource(): LocationSource {
  let activeListener: LocationListener | null = null;
  let authorizationFailure: LocationFailure | null = null;
  let isObservingAuthorization = false;

  /** Keeps a request pending, to receive changes made while no watch runs. */
  function observeAuthorization() {
    isObservingAuthorization = true;
    Geolocation.requestAuthorization(
      () => handleAuthorization(null),
      error => handleAuthorization(toLocationFailure(error)),
    );
  }

  function handleAuthorization(failure: LocationFailure | null) {
    authorizationFailure = failure;
    if (failure) {
      activeListener?.onFailure(failure);
    }
    observeAuthorization();
  }

  return {
    watchPosition(listener) {
      activeListener = listener;
      if (isObservingAuthorization) {
        // Prompts only when "Allow Once" has expired.
        Geolocation.requestAuthorization(ignoreResult, ignoreResult);
      } else {
        observeAuthorization();
      }
      if (authorizationFailure) {
        listener.onFailure(authorizationFailure);
      }
      const stopWatch = startPositionWatch({
        onFix(fix) {
          authorizationFailure = null;
          listener.onFix(fix);
        },
        onFailure: listener.onFailure,
      });

      return () => {
        activeListener = null;
        stopWatch();
      };
    },
  };
}
