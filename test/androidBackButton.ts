import {act} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

/** Call before `renderApp`. As on Android, the newest listener is called first. */
export function mockAndroidBackButton() {
  const listeners = new Set<() => boolean | null | undefined>();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  return {
    press: () =>
      act(async () => {
        [...listeners].reverse().some(listener => listener());
      }),
    restore() {
      platform.restore();
      addEventListener.mockRestore();
    },
  };
}
