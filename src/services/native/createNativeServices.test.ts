import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {createNativeServices} from './createNativeServices';
import {AndroidDateTimePicker} from './picker/AndroidDateTimePicker';
import {IosDateTimePicker} from './picker/IosDateTimePicker';

jest.mock('@env', () => ({GEOCODER_URL: 'https://lookup.test'}), {
  virtual: true,
});
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-maps', () => ({}));

afterEach(() => jest.restoreAllMocks());

test('stores the records in the database named "porchlight"', () => {
  createNativeServices();

  expect(createAsyncStorage).toHaveBeenCalledWith('porchlight');
});

test('looks up addresses at GEOCODER_URL', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json([]));

  await createNativeServices().geocoder.forward('Maple');

  expect(fetch.mock.lastCall[0]).toMatch('https://lookup.test/search?');
});

test.each([
  ['android', AndroidDateTimePicker],
  ['ios', IosDateTimePicker],
])('provides the picker for %s', (platform, expectedPicker) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeServices().DateTimePicker).toBe(expectedPicker);
});
