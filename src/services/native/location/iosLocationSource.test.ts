import Geolocation from '@react-native-community/geolocation';
import {createIosLocationSource} from './iosLocationSource';

jest.mock('@react-native-community/geolocation', () => ({
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const DENIED = {code: 1};
const RESTRICTED = {code: 2};

let source;
let pendingRequests;

function startWatch() {
  const listener = {onFix: jest.fn(), onFailure: jest.fn()};
  return {...listener, stopWatch: source.watchPosition(listener)};
}

/** Answers each pending request once; an `error` of null authorizes. */
function changeAuthorization(error) {
  for (const {onSuccess, onError} of pendingRequests.splice(0)) {
    if (error) {
      onError(error);
    } else {
      onSuccess();
    }
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  pendingRequests = [];
  Geolocation.requestAuthorization.mockImplementation((onSuccess, onError) =>
    pendingRequests.push({onSuccess, onError}),
  );
  source = createIosLocationSource();
});
afterEach(() => jest.useRealTimers());

test('forwards fixes without waiting for the request', () => {
  const {onFix} = startWatch();

  const [onPosition] = Geolocation.watchPosition.mock.lastCall;
  onPosition({coords: {latitude: 1, longitude: 2, accuracy: 5}, timestamp: 1});

  expect(onFix).toHaveBeenCalledTimes(1);
});

test.each([
  [DENIED, 'denied'],
  [RESTRICTED, 'unavailable'],
])('reports error %j as %s', (error, failure) => {
  const {onFailure} = startWatch();

  changeAuthorization(error);

  expect(onFailure).toHaveBeenCalledWith(failure);
});

test('repeats a refusal to the next watch', () => {
  const {stopWatch} = startWatch();
  changeAuthorization(DENIED);
  stopWatch();

  expect(startWatch().onFailure).toHaveBeenCalledWith('denied');
});

test('forgets a refusal after a grant in Settings', () => {
  const {stopWatch} = startWatch();
  changeAuthorization(DENIED);
  stopWatch();

  changeAuthorization(null);

  expect(startWatch().onFailure).not.toHaveBeenCalled();
});

test('reports a revocation that occurred while no watch ran', () => {
  const {stopWatch} = startWatch();
  changeAuthorization(null);
  stopWatch();

  changeAuthorization(DENIED);

  expect(startWatch().onFailure).toHaveBeenCalledWith('denied');
});

test('does not report to a stopped watch', () => {
  const {onFailure, stopWatch} = startWatch();
  stopWatch();

  changeAuthorization(DENIED);

  expect(onFailure).not.toHaveBeenCalled();
});

test('requests for each watch, in case "Allow Once" has expired', () => {
  startWatch().stopWatch();

  startWatch();

  expect(Geolocation.requestAuthorization).toHaveBeenCalledTimes(2);
});
