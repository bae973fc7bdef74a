import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {MapViewHandle} from '@/services/map';
import type {Coordinate} from '@/shared/lib/geo';
import type {MapCamera} from '@/shared/lib/mapProjection';
import {
  canPickHouse,
  clampZoom,
  HOUSE_ZOOM,
  WORLD_CAMERA,
  ZOOM_DURATION_MS,
} from '@/shared/lib/mapZoom';
import type {Stores} from '@/store/createStores';
import {useStores} from '@/store/storeHooks';

/** Starts at the pin, else at the driver, else where the main map looks. */
function getInitialCamera(
  pin: Coordinate | null,
  {locationStore, viewStore}: Stores,
): MapCamera {
  const center = pin ?? locationStore.getState().lastFix;
  return center
    ? {center, zoom: HOUSE_ZOOM, heading: 0}
    : {...(viewStore.getState().camera ?? WORLD_CAMERA), heading: 0};
}

export function usePinPlacement(pin: Coordinate | null) {
  const navigation = useNavigation();
  const stores = useStores();
  const {width} = useSafeAreaFrame();
  const mapRef = useRef<MapViewHandle>(null);
  const [camera, setCamera] = useState(() => getInitialCamera(pin, stores));
  /** True from a drag until the map is idle; `camera` is outdated meanwhile. */
  const [isMoving, setIsMoving] = useState(false);

  // On iOS, a drag from the left edge would otherwise close the whole form.
  useEffect(() => {
    navigation.setOptions({gestureEnabled: false});
    return () => navigation.setOptions({gestureEnabled: true});
  }, [navigation]);

  function handleCameraIdle(idleCamera: MapCamera) {
    setCamera(idleCamera);
    setIsMoving(false);
  }

  function zoomBy(zoomDelta: number) {
    const zoomedCamera = {...camera, zoom: clampZoom(camera.zoom + zoomDelta)};
    setCamera(zoomedCamera);
    mapRef.current?.moveCamera(zoomedCamera, ZOOM_DURATION_MS);
  }

  return {
    mapRef,
    camera,
    isMoving,
    handleDrag: () => setIsMoving(true),
    handleCameraIdle,
    zoomBy,
    isCloseEnough: canPickHouse(camera, width),
  };
}
