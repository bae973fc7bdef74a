import type {MapViewHandle} from '@/services/map';
import type {Coordinate} from '@/shared/lib/geo';
import type {MapCamera} from '@/shared/lib/mapProjection';
import {
  canPickHouse,
  clampZoom,
  HOUSE_ZOOM,
  STREET_ZOOM,
  ZOOM_DURATION_MS,
} from '@/shared/lib/mapZoom';
import type {Stores} from '@/store/createStores';
import {
  anchorCamera,
  CENTER_ANCHOR,
  getOverviewCamera,
  getVisibleCenter,
  HEADING_UP_ANCHOR,
  type MapLayout,
} from './cameraGeometry';

/** Just under the interval between fixes, so that the map becomes idle. */
const FOLLOW_DURATION_MS = 900;
/** A larger difference from the commanded zoom is the result of a gesture. */
const ZOOM_TOLERANCE = 0.25;

export type ViewportController = ReturnType<typeof createViewportController>;

/** Decides where the main map looks. It runs outside React's render cycle. */
export function createViewportController(
  {recordsStore, locationStore, viewStore, recordActions}: Stores,
  initialLayout: MapLayout,
) {
  let map: MapViewHandle | null = null;
  let layout = initialLayout;
  /** True from `animateTo` until the map is idle. */
  let isZooming = false;
  /** True until the first fix, drag, long-press or camera button. */
  let isShowingOverview = !locationStore.getState().lastFix;
  const initialCamera = getDriverCamera(STREET_ZOOM) ?? getRouteCamera();
  let overviewZoom = initialCamera.zoom;

  function getSettings() {
    return recordsStore.getState().records.settings;
  }

  function getCamera(): MapCamera {
    return viewStore.getState().camera ?? initialCamera;
  }

  function getRouteCamera(): MapCamera {
    return getOverviewCamera(recordsStore.getState().records.customers, layout);
  }

  function getDriverCamera(zoom: number): MapCamera | null {
    const {lastFix, lastHeading} = locationStore.getState();
    if (!lastFix) {
      return null;
    }
    const {headingUpOn} = getSettings();
    return anchorCamera(
      {center: lastFix, zoom, heading: headingUpOn ? lastHeading : 0},
      layout,
      headingUpOn ? HEADING_UP_ANCHOR : CENTER_ANCHOR,
    );
  }

  function getFollowCamera(zoom: number): MapCamera | null {
    return getSettings().followOn ? getDriverCamera(zoom) : null;
  }

  /** Keeps the center of the uncovered area in place. */
  function getAdjustedCamera(changes: Partial<MapCamera>): MapCamera {
    const center = getVisibleCenter(getCamera(), layout);
    return anchorCamera(
      {...getCamera(), center, ...changes},
      layout,
      CENTER_ANCHOR,
    );
  }

  // A command can make the map report the movement that it interrupts, so each
  // target is stored after its command.
  function moveTo(camera: MapCamera, durationMs: number) {
    map?.moveCamera(camera, durationMs);
    viewStore.setState({camera});
  }

  function animateTo(camera: MapCamera) {
    moveTo(camera, ZOOM_DURATION_MS);
    isShowingOverview = false;
    isZooming = true;
  }

  function showOverview(durationMs: number) {
    const camera = getRouteCamera();
    moveTo(camera, durationMs);
    isShowingOverview = true;
    overviewZoom = camera.zoom;
  }

  function followDriver() {
    const camera = getFollowCamera(getCamera().zoom);
    if (camera && isZooming) {
      animateTo(camera);
    } else if (camera) {
      map?.panCamera(camera, FOLLOW_DURATION_MS);
      viewStore.setState({camera});
    }
  }

  function handleFix() {
    const firstCamera = isShowingOverview && getDriverCamera(STREET_ZOOM);
    if (firstCamera) {
      isShowingOverview = false;
      moveTo(firstCamera, 0);
    } else {
      followDriver();
    }
  }

  function stopFollowing() {
    isShowingOverview = false;
    if (getSettings().followOn) {
      recordActions.updateSettings({followOn: false});
    }
  }

  function showCoordinate(center: Coordinate, minZoom = STREET_ZOOM) {
    stopFollowing();
    const zoom = Math.max(getCamera().zoom, minZoom);
    animateTo(getAdjustedCamera({center, zoom}));
  }

  function attachMap(handle: MapViewHandle | null) {
    map = handle;
  }

  /** Returns the function that stops reacting to fixes. */
  function subscribeToFixes() {
    handleFix();
    return locationStore.subscribe(({lastFix}, previousState) => {
      if (lastFix !== previousState.lastFix) {
        handleFix();
      }
    });
  }

  function setLayout(nextLayout: MapLayout) {
    layout = nextLayout;
    if (!isShowingOverview) {
      followDriver();
    } else if (Math.abs(getCamera().zoom - overviewZoom) < ZOOM_TOLERANCE) {
      showOverview(0);
    }
  }

  function handleCameraIdle(camera: MapCamera) {
    isZooming = false;
    viewStore.setState({camera});
  }

  function recenter() {
    recordActions.updateSettings({followOn: true});
    const camera = getCamera();
    const zoom = canPickHouse(camera, layout.width) ? camera.zoom : STREET_ZOOM;
    const driverCamera = getDriverCamera(zoom);
    if (driverCamera) {
      animateTo(driverCamera);
    } else {
      showOverview(ZOOM_DURATION_MS);
    }
  }

  function zoomBy(zoomDelta: number) {
    const zoom = clampZoom(getCamera().zoom + zoomDelta);
    animateTo(getFollowCamera(zoom) ?? getAdjustedCamera({zoom}));
  }

  function toggleHeadingUp() {
    recordActions.updateSettings({headingUpOn: !getSettings().headingUpOn});
    animateTo(
      getFollowCamera(getCamera().zoom) ?? getAdjustedCamera({heading: 0}),
    );
  }

  /** Returns false, after zooming in there, when the view is too wide. */
  function pickHouse(coordinate: Coordinate): boolean {
    isShowingOverview = false;
    const isCloseEnough = canPickHouse(getCamera(), layout.width);
    if (!isCloseEnough) {
      showCoordinate(coordinate, HOUSE_ZOOM);
    }
    return isCloseEnough;
  }

  return {
    initialCamera,
    getCamera,
    stopFollowing,
    showCoordinate,
    attachMap,
    subscribeToFixes,
    setLayout,
    handleCameraIdle,
    recenter,
    zoomBy,
    toggleHeadingUp,
    pickHouse,
  };
}
