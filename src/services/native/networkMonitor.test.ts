import NetInfo from '@react-native-community/netinfo';
import {AppState, Platform} from 'react-native';
import {createNetworkMonitor} from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(() => jest.fn()),
}));

function emitState(isConnected, isInternetReachable = isConnected) {
  NetInfo.addEventListener.mock.lastCall[0]({isConnected, isInternetReachable});
}

describe.each(['android', 'ios'])('on %s', platform => {
  const listener = jest.fn();
  let unsubscribe;

  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', platform);
    unsubscribe = createNetworkMonitor().subscribe(listener);
  });

  test('disables reachability polling', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
      false,
    );
  });

  test('reports nothing while the state is unknown', () => {
    emitState(null);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports each change once', () => {
    emitState(true);
    emitState(true);
    emitState(false);

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });

  test('trusts a failed reachability check only on Android', () => {
    emitState(true, false);

    expect(listener).toHaveBeenCalledWith(platform === 'ios');
  });

  test('refreshes the state on foreground only', () => {
    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

    onAppStateChange('background');
    onAppStateChange('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  test('removes both listeners on unsubscribe', () => {
    unsubscribe();

    expect(NetInfo.addEventListener.mock.results[0].value).toHaveBeenCalled();
    expect(
      AppState.addEventListener.mock.results[0].value.remove,
    ).toHaveBeenCalled();
  });
});
