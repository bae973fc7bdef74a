import {act} from '@testing-library/react-native';

export function createFakeNetworkMonitor() {
  let listener: ((isOnline: boolean) => void) | null = null;
  return {
    subscribe(newListener: (isOnline: boolean) => void) {
      listener = newListener;
      return () => {
        listener = null;
      };
    },
    setOnline: (isOnline: boolean) => act(async () => listener?.(isOnline)),
  };
}
