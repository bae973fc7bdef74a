import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {createLocationSource} from './createLocationSource';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('configures foreground location through Play services', () => {
  createLocationSource();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
    skipPermissionRequests: true,
  });
});

test.each([
  ['android', 0],
  ['ios', 1],
])('on %s starts %d watches before the answer', (platform, watchCount) => {
  jest.replaceProperty(Platform, 'OS', platform);

  const stopWatch = createLocationSource().watchPosition({});
  stopWatch();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(watchCount);
});
