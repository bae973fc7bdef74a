import {act} from '@testing-library/react-native';
import type {
  LocationFailure,
  LocationFix,
  LocationListener,
} from '@/services/locationSource';
import {buildFix} from '../builders';

export function createFakeLocationSource() {
  let listener: LocationListener | null = null;
  return {
    watchPosition(newListener: LocationListener) {
      listener = newListener;
      return () => {
        listener = null;
      };
    },
    isWatching: () => listener !== null,
    emitFix: (overrides?: Partial<LocationFix>) =>
      act(async () => listener?.onFix(buildFix(overrides))),
    emitFailure: (failure: LocationFailure) =>
      act(async () => listener?.onFailure(failure)),
  };
}
