import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Linking} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import {device} from './device';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

beforeEach(() => jest.clearAllMocks());

test('keeps the screen awake', () => {
  device.setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('lets the screen sleep', () => {
  device.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('triggers one haptic pulse', () => {
  device.triggerHaptic();

  expect(HapticFeedback.trigger.mock.calls).toEqual([['impactMedium']]);
});

test("opens the app's page in Settings", () => {
  device.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
