import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Linking} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import type {Device} from '../services';

export const device: Device = {
  setKeepAwake(isEnabled) {
    if (isEnabled) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  },
  triggerHaptic: () => HapticFeedback.trigger('impactMedium'),
  openSettings: () => void Linking.openSettings(),
};
