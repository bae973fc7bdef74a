import {GEOCODER_URL} from '@env';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import type {Services} from '../services';
import {createRepository} from '../storage/createRepository';
import {device} from './device';
import {createGeocoder} from './geocoder/createGeocoder';
import {createLocationSource} from './location/createLocationSource';
import {MapMarker} from './map/MapMarker';
import {MapView} from './map/MapView';
import {createNetworkMonitor} from './networkMonitor';
import {AndroidDateTimePicker} from './picker/AndroidDateTimePicker';
import {IosDateTimePicker} from './picker/IosDateTimePicker';

/** Names the database file, so a change would hide every stored record. */
const STORAGE_NAME = 'porchlight';

/** Configures the device libraries, so call it once per launch. */
export function createNativeServices(): Services {
  return {
    MapView,
    MapMarker,
    DateTimePicker:
      Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    locationSource: createLocationSource(),
    geocoder: createGeocoder(GEOCODER_URL),
    networkMonitor: createNetworkMonitor(),
    device,
    repository: createRepository(createAsyncStorage(STORAGE_NAME)),
  };
}
