import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState, Platform} from 'react-native';
import type {NetworkMonitor} from '../services';

/** Returns null while the state is unknown. */
function getIsOnline(state: NetInfoState): boolean | null {
  // Android validates the connection itself. On iOS `isInternetReachable` is
  // always false without the library's polling.
  if (Platform.OS === 'android' && state.isInternetReachable === false) {
    return false;
  }
  return state.isConnected;
}

export function createNetworkMonitor(): NetworkMonitor {
  // The default polls a third-party host on iOS. `configure` drops existing
  // listeners, so it precedes every subscription.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe(listener) {
      let reportedValue: boolean | undefined;
      const unsubscribe = NetInfo.addEventListener(state => {
        const isOnline = getIsOnline(state);
        if (isOnline !== null && isOnline !== reportedValue) {
          reportedValue = isOnline;
          listener(isOnline);
        }
      });
      // iOS emits no event for a change that occurs in the background.
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          void NetInfo.refresh();
        }
      });

      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}
