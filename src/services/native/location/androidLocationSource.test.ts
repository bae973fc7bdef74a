import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid} from 'react-native';
import {createAndroidLocationSource} from './androidLocationSource';

jest.mock('@react-native-community/geolocation', () => ({
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} =
  PermissionsAndroid.PERMISSIONS;

let source;
let grantedPermission;

async function startWatch() {
  const listener = {onFix: jest.fn(), onFailure: jest.fn()};
  const stopWatch = source.watchPosition(listener);
  await jest.advanceTimersByTimeAsync(0);
  return {...listener, stopWatch};
}

/** A `permission` of null refuses the request. */
async function answerRequest(permission) {
  grantedPermission = permission;
  const [onSuccess, onError] = Geolocation.requestAuthorization.mock.lastCall;
  if (permission) {
    onSuccess();
  } else {
    onError({code: 1});
  }
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async permission => permission === grantedPermission);
  grantedPermission = null;
  source = createAndroidLocationSource();
});
afterEach(() => jest.useRealTimers());

test('neither watches nor fails while the request is pending', async () => {
  const {onFailure} = await startWatch();

  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
  expect(onFailure).not.toHaveBeenCalled();
});

test.each([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION])(
  'watches after a grant of %s',
  async permission => {
    await startWatch();

    await answerRequest(permission);

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  },
);

test('reports a refusal', async () => {
  const {onFailure} = await startWatch();

  await answerRequest(null);

  expect(onFailure).toHaveBeenCalledWith('denied');
});

test('starts one watch when the dialog causes a background cycle', async () => {
  (await startWatch()).stopWatch();
  await startWatch();

  await answerRequest(ACCESS_FINE_LOCATION);

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

test('does not request again after a refusal', async () => {
  const {stopWatch} = await startWatch();
  await answerRequest(null);
  stopWatch();

  await startWatch();

  expect(Geolocation.requestAuthorization).toHaveBeenCalledTimes(1);
});

test('watches after a grant in Settings', async () => {
  const {stopWatch} = await startWatch();
  await answerRequest(null);
  stopWatch();

  grantedPermission = ACCESS_FINE_LOCATION;
  await startWatch();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

test('clears a running watch when stopped', async () => {
  const {stopWatch} = await startWatch();
  await answerRequest(ACCESS_FINE_LOCATION);

  stopWatch();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
