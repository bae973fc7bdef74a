import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid} from 'react-native';
import type {LocationSource} from '../../locationSource';
import {startPositionWatch} from './positionWatch';

/** Resolves when the request ends, whatever the answer. */
function requestPermission(): Promise<void> {
  return new Promise(resolve => {
    Geolocation.requestAuthorization(resolve, () => resolve());
  });
}

async function checkPermission(): Promise<boolean> {
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} =
    PermissionsAndroid.PERMISSIONS;
  return (
    (await PermissionsAndroid.check(ACCESS_FINE_LOCATION)) ||
    (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION))
  );
}

export function createAndroidLocationSource(): LocationSource {
  /**
   * Shared by all watches. A request sends the app to the background and back,
   * which starts another watch, so one request per watch would loop.
   */
  let permissionRequest: Promise<void> | undefined;

  return {
    watchPosition(listener) {
      let isStopped = false;
      let stopWatch: (() => void) | undefined;

      permissionRequest ??= requestPermission();
      void permissionRequest.then(checkPermission).then(isGranted => {
        if (isStopped) {
          return;
        }
        if (isGranted) {
          stopWatch = startPositionWatch(listener);
        } else {
          listener.onFailure('denied');
        }
      });

      return () => {
        isStopped = true;
        stopWatch?.();
      };
    },
  };
}
