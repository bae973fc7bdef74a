import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {LocationSource} from '../../locationSource';
import {createAndroidLocationSource} from './androidLocationSource';
import {createIosLocationSource} from './iosLocationSource';

export function createLocationSource(): LocationSource {
  Geolocation.setRNConfiguration({
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // "auto" never selects Play services; this value falls back without them.
    locationProvider: 'playServices',
    skipPermissionRequests: true,
  });
  return Platform.OS === 'android'
    ? createAndroidLocationSource()
    : createIosLocationSource();
}
