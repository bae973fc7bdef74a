import {createCameraController} from './cameraController';
import {createGoogleCameraAdapter} from './googleCameraAdapter';

const INITIAL_CAMERA = {center: {lat: 0, lng: 0}, zoom: 17, heading: 0};
const TARGET_CAMERA = {center: {lat: 0, lng: 45}, zoom: 15, heading: 0};

function connectController() {
  const controller = createCameraController(INITIAL_CAMERA);
  const onCameraIdle = jest.fn();
  const applyCamera = camera => Object.assign(map.camera, camera);
  const map = {
    camera: {},
    setCamera: jest.fn(applyCamera),
    animateCamera: jest.fn(applyCamera),
    getCamera: jest.fn(async () => ({...map.camera})),
  };
  const adapter = createGoogleCameraAdapter(0);
  const disconnect = controller.connect({map, adapter, onCameraIdle});
  return {controller, map, onCameraIdle, disconnect};
}

async function createIdleController() {
  const context = connectController();
  await jest.runAllTimersAsync();
  jest.clearAllMocks();
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('corrects a new map instead of reporting its camera', async () => {
  const {map, onCameraIdle} = connectController();
  map.camera.zoom = 2;

  await jest.runAllTimersAsync();

  expect(onCameraIdle.mock.calls).toEqual([[INITIAL_CAMERA]]);
});

test('does not undo a drag on a new map', async () => {
  const {controller, map, onCameraIdle} = connectController();
  map.camera.center = {latitude: 0, longitude: 45};

  controller.handleDrag();
  await jest.runAllTimersAsync();

  expect(onCameraIdle.mock.lastCall[0].center).toEqual({lat: 0, lng: 45});
});

test('animates a move with its zoom and duration', async () => {
  const {controller, map} = await createIdleController();

  controller.moveCamera(TARGET_CAMERA, 400);

  expect(map.animateCamera).toHaveBeenCalledWith(
    expect.objectContaining({zoom: 15}),
    {duration: 400},
  );
});

test('does not animate a move with a duration of 0', async () => {
  const {controller, map} = await createIdleController();

  controller.moveCamera(TARGET_CAMERA, 0);

  expect(map.setCamera).toHaveBeenCalledTimes(1);
  expect(map.animateCamera).not.toHaveBeenCalled();
});

test('sends only the center and heading for a pan', async () => {
  const {controller, map} = await createIdleController();

  controller.panCamera(TARGET_CAMERA, 900);

  expect(map.animateCamera).toHaveBeenCalledWith(
    {center: {latitude: 0, longitude: 45}, heading: 0},
    {duration: 900},
  );
});

test('completes the zoom of a move that a pan interrupts', async () => {
  const {controller, map} = await createIdleController();

  controller.moveCamera(TARGET_CAMERA, 400);
  controller.panCamera(INITIAL_CAMERA, 900);

  expect(map.animateCamera.mock.lastCall[0].zoom).toBe(15);
});

test('keeps the zoom of a pan that is made while disconnected', async () => {
  const {controller, disconnect} = await createIdleController();
  disconnect();

  controller.panCamera(TARGET_CAMERA, 900);

  expect(controller.getCamera()).toEqual({...TARGET_CAMERA, zoom: 17});
});

test('reports each pan of follow mode once', async () => {
  const {controller, onCameraIdle} = await createIdleController();

  for (let fixIndex = 0; fixIndex < 3; fixIndex += 1) {
    controller.panCamera(TARGET_CAMERA, 900);
    await jest.advanceTimersByTimeAsync(900);
    controller.handleIdle();
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.runAllTimersAsync();

  expect(onCameraIdle).toHaveBeenCalledTimes(3);
});

test('reports a command for which the map emits no event', async () => {
  const {controller, onCameraIdle} = await createIdleController();

  controller.moveCamera(TARGET_CAMERA, 400);
  await jest.runAllTimersAsync();

  expect(onCameraIdle.mock.calls).toEqual([[TARGET_CAMERA]]);
});

test('does not report while the map decelerates after a drag', async () => {
  const {controller, onCameraIdle} = await createIdleController();

  controller.handleDrag();
  controller.handleMove();
  await jest.runAllTimersAsync();

  expect(onCameraIdle).not.toHaveBeenCalled();
});

test('ignores the idle event of an interrupted animation', async () => {
  const {controller, onCameraIdle} = await createIdleController();

  controller.moveCamera(TARGET_CAMERA, 400);
  controller.handleIdle();
  await jest.advanceTimersByTimeAsync(0);

  expect(onCameraIdle).not.toHaveBeenCalled();
});

test('discards a read that a command supersedes', async () => {
  const {controller} = await createIdleController();

  controller.handleIdle();
  controller.moveCamera(TARGET_CAMERA, 400);
  await jest.advanceTimersByTimeAsync(0);

  expect(controller.getCamera()).toEqual(TARGET_CAMERA);
});

test('discards a read that ends after disconnection', async () => {
  const {controller, onCameraIdle, disconnect} = await createIdleController();

  controller.handleIdle();
  disconnect();
  await jest.runAllTimersAsync();

  expect(onCameraIdle).not.toHaveBeenCalled();
});

test('reports nothing when the read rejects', async () => {
  const {controller, map, onCameraIdle} = await createIdleController();
  map.getCamera.mockRejectedValue(new Error('E_MAP_CAMERA'));

  controller.handleIdle();
  await jest.runAllTimersAsync();

  expect(onCameraIdle).not.toHaveBeenCalled();
});
