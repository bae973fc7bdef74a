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
/** A command that starts during a zoom animation would freeze that zoom. */
const ZOOM_SETTLE_MS = ZOOM_DURATION_MS + 200;

export type CameraController = ReturnType<typeof createCameraController>;

/** Decides where the main map looks. It runs outside React's render cycle. */
export function createCameraController(
  {recordsStore, locationStore, viewStore, recordActions}: Stores,
  initialLayout: MapLayout,
) {
  let map: MapViewHandle | null = null;
  let layout = initialLayout;
  let zoomSettlesAt = 0;
  /** True until the first fix, gesture or camera button. */
  let isShowingOverview = !locationStore.getState().lastFix;
  const initialCamera = getDriverCamera(STREET_ZOOM) ?? getRouteCamera();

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

  function jumpTo(camera: MapCamera) {
    viewStore.setState({camera});
    map?.moveCamera(camera, 0);
  }

  function animateTo(camera: MapCamera) {
    isShowingOverview = false;
    zoomSettlesAt = Date.now() + ZOOM_SETTLE_MS;
    viewStore.setState({camera});
    map?.moveCamera(camera, ZOOM_DURATION_MS);
  }

  function isZoomSettling(): boolean {
    const remainingMs = zoomSettlesAt - Date.now();
    // The upper bound covers a system clock that has been set back.
    return remainingMs > 0 && remainingMs <= ZOOM_SETTLE_MS;
  }

  function followDriver() {
    const camera = getFollowCamera(getCamera().zoom);
    if (camera && !isZoomSettling()) {
      viewStore.setState({camera});
      map?.panCamera(camera, FOLLOW_DURATION_MS);
    }
  }

  function handleFix() {
    const firstCamera = isShowingOverview && getDriverCamera(STREET_ZOOM);
    if (firstCamera) {
      isShowingOverview = false;
      jumpTo(firstCamera);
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
    if (isShowingOverview) {
      jumpTo(getRouteCamera());
    } else {
      followDriver();
    }
  }

  function handleCameraIdle(camera: MapCamera) {
    // While a zoom settles, the store already holds its target.
    if (!isZoomSettling()) {
      viewStore.setState({camera});
    }
  }

  function recenter() {
    recordActions.updateSettings({followOn: true});
    const camera = getCamera();
    const zoom = canPickHouse(camera, layout.width) ? camera.zoom : STREET_ZOOM;
    animateTo(getDriverCamera(zoom) ?? getRouteCamera());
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

  /** Returns true, after zooming in there, when no house could be picked. */
  function zoomInIfTooWide(coordinate: Coordinate): boolean {
    const isTooWide = !canPickHouse(getCamera(), layout.width);
    if (isTooWide) {
      showCoordinate(coordinate, HOUSE_ZOOM);
    }
    return isTooWide;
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
    zoomInIfTooWide,
  };
}
