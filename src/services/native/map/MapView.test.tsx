import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef, useImperativeHandle, useState} from 'react';
import {Platform, useColorScheme, View} from 'react-native';
import LibraryMapView from 'react-native-maps';
import {
  getCoordinateAtOffset,
  getMetersPerDp,
} from '@/shared/lib/mapProjection';
import {ThemeProvider} from '@/shared/theme/ThemeProvider';
import {fromLatLng, toLatLng} from './cameraAdapter';
import {MapView} from './MapView';

jest.mock('react-native-maps', () => ({__esModule: true, default: jest.fn()}));

const CAMERA = {center: {lat: 40.72, lng: -73.74}, zoom: 17, heading: 0};
const OTHER_CAMERA = {center: {lat: 40.73, lng: -73.7}, zoom: 15, heading: 70};
const IOS_SAFE_AREA_TOP = 60;

let nativeMap;
let size;

/** Returns what the simulated provider shows in the whole view. */
function getVisibleCamera() {
  const {center, heading, altitude} = nativeMap.camera;
  const isAndroid = Platform.OS === 'android';
  const zoom = isAndroid
    ? nativeMap.camera.zoom
    : Math.log2(
        (getMetersPerDp(center.latitude, 0) * 2 * size.height) / altitude,
      );
  const y = isAndroid
    ? (nativeMap.props.mapPadding?.bottom ?? 0) / 2
    : -IOS_SAFE_AREA_TOP / 2;
  const camera = {center: fromLatLng(center), zoom, heading};
  return {...camera, center: getCoordinateAtOffset(camera, {x: 0, y})};
}

function FakeMap({ref, ...props}) {
  const [map] = useState(
    () => (nativeMap = {camera: {...props.initialCamera}}),
  );
  Object.assign(map, {props});
  useImperativeHandle(ref, () => ({
    setCamera: camera => Object.assign(map.camera, camera),
    animateCamera: camera => Object.assign(map.camera, camera),
    getCamera: async () => ({...map.camera}),
    coordinateForPoint: async ({x, y}) =>
      toLatLng(
        getCoordinateAtOffset(getVisibleCamera(), {
          x: x - size.width / 2,
          y: y - size.height / 2,
        }),
      ),
  }));
  return <View aria-label={props.accessibilityLabel} />;
}

function matchCamera({center, zoom, heading}) {
  return {
    center: {
      lat: expect.closeTo(center.lat, 7),
      lng: expect.closeTo(center.lng, 7),
    },
    zoom: expect.closeTo(zoom, 4),
    heading,
  };
}

function setHeight(height) {
  size = {width: 390, height};
  fireEvent(screen.root, 'layout', {nativeEvent: {layout: size}});
}

async function emitEvent(name, nativeEvent = {}) {
  act(() => nativeMap.props[name]({nativeEvent}));
  await jest.runAllTimersAsync();
}

function renderMap(overrides = {}) {
  const props = {
    ref: createRef(),
    label: 'Map',
    initialCamera: CAMERA,
    isFocused: true,
    attributionInset: 420,
    onCameraIdle: jest.fn(),
    onDrag: jest.fn(),
    onLongPress: jest.fn(),
    ...overrides,
  };
  render(<MapView {...props} />, {wrapper: ThemeProvider});
  setHeight(760);
  return {
    ...props,
    updateProps: changes =>
      screen.rerender(<MapView {...props} {...changes} />),
    moveCamera: camera => act(() => props.ref.current.moveCamera(camera, 300)),
  };
}

async function renderReadyMap(overrides) {
  const map = renderMap(overrides);
  await emitEvent('onMapReady');
  return map;
}

beforeEach(() => {
  jest.useFakeTimers();
  LibraryMapView.mockImplementation(FakeMap);
  useColorScheme.mockReturnValue('light');
});
afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('centers the initial camera in the whole view', async () => {
    await renderReadyMap();

    expect(getVisibleCamera()).toEqual(matchCamera(CAMERA));
  });

  test('does not report the default camera of an unready map', async () => {
    const {onCameraIdle} = renderMap();
    nativeMap.camera.center = {latitude: 0, longitude: 0};

    await emitEvent('onRegionChangeComplete');
    await emitEvent('onMapReady');

    expect(onCameraIdle.mock.calls).toEqual([[matchCamera(CAMERA)]]);
  });

  test('applies a command that was made before readiness', async () => {
    renderMap().moveCamera(OTHER_CAMERA);

    await emitEvent('onMapReady');

    expect(getVisibleCamera()).toEqual(matchCamera(OTHER_CAMERA));
  });

  test('applies a command that was made while unfocused', async () => {
    const {updateProps, moveCamera} = await renderReadyMap();
    updateProps({isFocused: false});
    moveCamera(OTHER_CAMERA);

    updateProps({isFocused: true});
    await emitEvent('onMapReady');

    expect(getVisibleCamera()).toEqual(matchCamera(OTHER_CAMERA));
  });

  test('reports the camera after a gesture to the latest callback', async () => {
    const onCameraIdle = jest.fn();
    (await renderReadyMap()).updateProps({onCameraIdle});
    nativeMap.camera.center = {latitude: 41, longitude: -73};

    await emitEvent('onRegionChangeComplete');

    expect(onCameraIdle.mock.calls).toEqual([
      [matchCamera(getVisibleCamera())],
    ]);
  });

  test('keeps the camera of a gesture across a theme change', async () => {
    const {updateProps} = await renderReadyMap();
    nativeMap.camera.center = {latitude: 41, longitude: -73};
    await emitEvent('onRegionChangeComplete');
    const expectedCamera = getVisibleCamera();

    useColorScheme.mockReturnValue('dark');
    updateProps({});
    await emitEvent('onMapReady');

    expect(getVisibleCamera()).toEqual(matchCamera(expectedCamera));
  });

  test('keeps the camera when the inset changes', async () => {
    const {updateProps} = await renderReadyMap({initialCamera: OTHER_CAMERA});

    updateProps({attributionInset: 120});

    expect(getVisibleCamera()).toEqual(matchCamera(OTHER_CAMERA));
  });

  test('keeps the camera when the view is resized', async () => {
    await renderReadyMap({attributionInset: 0});

    setHeight(140);
    await jest.runAllTimersAsync();

    expect(getVisibleCamera()).toEqual(matchCamera(CAMERA));
  });

  test('is dark in the dark theme', () => {
    useColorScheme.mockReturnValue('dark');

    renderMap();

    expect(nativeMap.props.userInterfaceStyle).toBe('dark');
  });

  test('reports a drag', async () => {
    const {onDrag} = await renderReadyMap();

    await emitEvent('onPanDrag');

    expect(onDrag).toHaveBeenCalledTimes(1);
  });

  test('reports the coordinate of a long press', async () => {
    const {onLongPress} = await renderReadyMap();

    await emitEvent('onLongPress', {coordinate: {latitude: 1, longitude: 2}});

    expect(onLongPress).toHaveBeenCalledWith({lat: 1, lng: 2});
  });

  test('keeps the native map while unfocused only on iOS', async () => {
    (await renderReadyMap()).updateProps({isFocused: false});

    expect(screen.queryByLabelText('Map') !== null).toBe(platform === 'ios');
  });

  test('recreates the native map for a theme only on Android', async () => {
    const {updateProps} = await renderReadyMap();
    const previousMap = nativeMap;

    useColorScheme.mockReturnValue('dark');
    updateProps({});

    expect(nativeMap !== previousMap).toBe(platform === 'android');
  });

  test('disables rotation while north is up', async () => {
    await renderReadyMap();

    expect(nativeMap.props.rotateEnabled).toBe(false);
  });

  test('enables rotation for a heading only on iOS', async () => {
    (await renderReadyMap()).moveCamera(OTHER_CAMERA);

    expect(nativeMap.props.rotateEnabled).toBe(platform === 'ios');
  });

  test('sets no padding before readiness', () => {
    renderMap();

    expect(nativeMap.props.mapPadding).toBeUndefined();
  });

  test.each([
    [420, 420],
    [900, 712],
  ])('raises the attribution for inset %d by %d', async (inset, expected) => {
    await renderReadyMap({attributionInset: inset});

    const prop = platform === 'android' ? 'mapPadding' : 'legalLabelInsets';
    expect(nativeMap.props[prop].bottom).toBe(expected);
  });
});
