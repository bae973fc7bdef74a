import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  RESTART_TIMEOUT_MS,
  startPositionWatch,
  UNAVAILABLE_DELAY_MS,
} from './positionWatch';

jest.mock('@react-native-community/geolocation', () => ({
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const COORDS = {latitude: 1, longitude: 2, accuracy: 5, speed: 3, heading: 90};
const listener = {onFix: jest.fn(), onFailure: jest.fn()};

function emitPosition(coords = {}) {
  const [onPosition] = Geolocation.watchPosition.mock.lastCall;
  onPosition({coords: {...COORDS, ...coords}, timestamp: 1234});
}

function emitError(code) {
  const [, onError] = Geolocation.watchPosition.mock.lastCall;
  onError({code});
}

beforeEach(() => {
  jest.useFakeTimers({now: 9000});
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

describe.each([
  {platform: 'android', unknownValue: 0, timestamp: 9000},
  {platform: 'ios', unknownValue: -1, timestamp: 1234},
])('on $platform', ({platform, unknownValue, timestamp}) => {
  let stopWatch;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    stopWatch = startPositionWatch(listener);
  });

  test('requests a fresh, accurate fix every second', () => {
    expect(Geolocation.watchPosition.mock.lastCall[2]).toEqual({
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: 1000,
      maximumAge: 0,
    });
  });

  test('converts a position to a fix', () => {
    emitPosition();

    expect(listener.onFix).toHaveBeenCalledWith({
      lat: 1,
      lng: 2,
      accuracyMeters: 5,
      speedMetersPerSecond: 3,
      headingDegrees: 90,
      timestamp,
    });
  });

  test('normalizes an unknown speed and heading', () => {
    emitPosition({speed: unknownValue, heading: unknownValue});

    expect(listener.onFix.mock.lastCall[0]).toMatchObject({
      speedMetersPerSecond: 0,
      headingDegrees: null,
    });
  });

  test('drops a position with a negative accuracy', () => {
    emitPosition({accuracy: -1});

    expect(listener.onFix).not.toHaveBeenCalled();
  });

  test('reports a denial at once', () => {
    emitError(1);

    expect(listener.onFailure).toHaveBeenCalledWith('denied');
  });

  test.each([2, 3])('reports a lasting error %d as unavailable', code => {
    emitError(code);
    jest.advanceTimersByTime(UNAVAILABLE_DELAY_MS);

    expect(listener.onFailure).toHaveBeenCalledWith('unavailable');
  });

  test('does not report a brief loss of signal', () => {
    emitError(2);
    emitPosition();
    jest.advanceTimersByTime(UNAVAILABLE_DELAY_MS);

    expect(listener.onFailure).not.toHaveBeenCalled();
  });

  test('reports a second loss of signal', () => {
    emitError(2);
    jest.advanceTimersByTime(UNAVAILABLE_DELAY_MS);
    emitPosition();

    emitError(2);
    jest.advanceTimersByTime(UNAVAILABLE_DELAY_MS);

    expect(listener.onFailure).toHaveBeenCalledTimes(2);
  });

  test('replaces the watch periodically while no fix arrives', () => {
    jest.advanceTimersByTime(2 * RESTART_TIMEOUT_MS);

    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(2);
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(3);
  });

  test('keeps the watch while fixes arrive', () => {
    jest.advanceTimersByTime(RESTART_TIMEOUT_MS - 1);
    emitPosition();
    jest.advanceTimersByTime(RESTART_TIMEOUT_MS - 1);

    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  });

  test('leaves no watch or timer after it is stopped', () => {
    emitError(2);

    stopWatch();

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
    expect(jest.getTimerCount()).toBe(0);
  });
});
