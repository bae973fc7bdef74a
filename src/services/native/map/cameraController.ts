import type {MapCamera} from '@/shared/lib/mapProjection';
import type {MapViewHandle} from '../../map';
import type {CameraAdapter, NativeMap} from './cameraAdapter';

/** An event this soon after a command describes the preceding movement. */
const COMMAND_LATENCY_MS = 150;
const DRAG_IDLE_TIMEOUT_MS = 500;

interface Connection {
  map: NativeMap;
  adapter: CameraAdapter;
  onCameraIdle: (camera: MapCamera) => void;
}

export interface CameraController extends MapViewHandle {
  /** Returns the camera that was last commanded or reported. */
  getCamera: () => MapCamera;
  /** Applies the latest camera to a ready map; returns `disconnect`. */
  connect: (connection: Connection) => () => void;
  handleDrag: () => void;
  handleMove: () => void;
  handleIdle: () => void;
}

/** Holds the camera independently of the native view's lifetime. */
export function createCameraController(
  initialCamera: MapCamera,
): CameraController {
  let camera = initialCamera;
  let connection: Connection | null = null;
  /** Increments whenever a read in progress becomes obsolete. */
  let revision = 0;
  let lastCommandTime = 0;
  let isZooming = false;
  /** True while a newly connected map may differ from `camera`. */
  let needsCorrection = false;
  let readTimer: ReturnType<typeof setTimeout> | undefined;

  function isCommandRecent() {
    // The absolute value tolerates a system clock that has been set back.
    return Math.abs(Date.now() - lastCommandTime) < COMMAND_LATENCY_MS;
  }

  function cancelRead() {
    revision += 1;
    clearTimeout(readTimer);
  }

  /**
   * Substitutes for a missing idle event. A command that moves nothing may
   * emit none, and on iOS it can also suppress the event of the next gesture.
   */
  function scheduleRead(delayMs: number) {
    cancelRead();
    readTimer = setTimeout(() => void reportCamera(), delayMs);
  }

  async function reportCamera() {
    if (!connection) {
      return;
    }
    cancelRead();
    const {map, adapter, onCameraIdle} = connection;
    const readRevision = revision;
    // The read rejects when the native view has been destroyed.
    const currentCamera = await adapter.readCamera(map).catch(() => null);
    if (!currentCamera || readRevision !== revision) {
      return;
    }
    if (needsCorrection) {
      // The native layout is final now, and the read has calibrated `adapter`.
      needsCorrection = false;
      moveCamera(camera, 0);
      return;
    }
    camera = currentCamera;
    isZooming = false;
    onCameraIdle(camera);
  }

  function sendCamera(target: MapCamera, durationMs: number) {
    if (!connection) {
      return;
    }
    const {map, adapter} = connection;
    const completeCamera = adapter.toNativeCamera(target);
    const {center, heading} = completeCamera;
    const nativeCamera = isZooming ? completeCamera : {center, heading};
    if (durationMs > 0) {
      map.animateCamera(nativeCamera, {duration: durationMs});
    } else {
      // `animateCamera` replaces a duration of 0 with 500 ms.
      map.setCamera(nativeCamera);
    }
    lastCommandTime = Date.now();
    scheduleRead(durationMs + COMMAND_LATENCY_MS);
  }

  function moveCamera(target: MapCamera, durationMs: number) {
    camera = target;
    isZooming = true;
    sendCamera(target, durationMs);
  }

  function panCamera(target: MapCamera, durationMs: number) {
    camera = {...target, zoom: camera.zoom};
    // A command without a zoom would freeze an unfinished `moveCamera`.
    sendCamera(isZooming ? camera : target, durationMs);
  }

  return {
    moveCamera,
    panCamera,
    getCamera: () => camera,

    connect(newConnection) {
      connection = newConnection;
      needsCorrection = true;
      moveCamera(camera, 0);
      return () => {
        connection = null;
        cancelRead();
      };
    },

    handleDrag() {
      needsCorrection = false;
      isZooming = false;
      scheduleRead(DRAG_IDLE_TIMEOUT_MS);
    },

    handleMove() {
      // A map that reports movement also reports its end.
      if (!isCommandRecent()) {
        clearTimeout(readTimer);
      }
    },

    handleIdle() {
      if (!isCommandRecent()) {
        void reportCamera();
      }
    },
  };
}
