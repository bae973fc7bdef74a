import {
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {Platform, StyleSheet} from 'react-native';
import LibraryMapView from 'react-native-maps';
import type {Size} from '@/shared/lib/mapProjection';
import type {MapViewProps} from '../../map';
import {createAppleCameraAdapter} from './appleCameraAdapter';
import {fromLatLng} from './cameraAdapter';
import type {CameraController} from './cameraController';
import {createGoogleCameraAdapter} from './googleCameraAdapter';

const USER_LOCATION_INTERVAL_MS = 1000;
/** The height that remains for the logo when the inset would fill the view. */
const MIN_UNPADDED_HEIGHT = 48;

interface MapSurfaceProps extends Omit<MapViewProps, 'ref' | 'initialCamera'> {
  controller: CameraController;
  size: Size;
  theme: 'light' | 'dark';
  /** True when the latest command has a heading other than north. */
  isRotated: boolean;
}

/** One native map, from its creation to its destruction. */
export function MapSurface({
  controller,
  size: {width, height},
  theme,
  isRotated,
  label,
  isFocused,
  attributionInset = 0,
  showsTraffic = false,
  showsUserLocation = false,
  onCameraIdle,
  onDrag,
  onLongPress,
  children,
}: MapSurfaceProps) {
  const isAndroid = Platform.OS === 'android';
  const mapRef = useRef<LibraryMapView>(null);
  const [isReady, setIsReady] = useState(false);

  const maxInset = Math.max(0, height - MIN_UNPADDED_HEIGHT);
  const inset = Math.min(attributionInset, maxInset);
  const insets = {top: 0, right: 0, bottom: inset, left: 0};
  // Google Maps can lose a padding that is set before it is ready.
  const isPadded = isAndroid && isReady;
  const bottomPadding = isPadded ? inset : 0;

  // On Apple Maps this flag also governs the heading of a camera command.
  const isRotateEnabled = !isAndroid && isRotated;

  const adapter = useMemo(
    () =>
      isAndroid
        ? createGoogleCameraAdapter(bottomPadding)
        : createAppleCameraAdapter({width, height}),
    [isAndroid, bottomPadding, width, height],
  );
  const [initialCamera] = useState(() =>
    adapter.toNativeCamera(controller.getCamera()),
  );
  const handleCameraIdle = useEffectEvent(onCameraIdle);

  // Reconnecting reapplies the camera, which each dependency can displace.
  useLayoutEffect(() => {
    const map = mapRef.current;
    if (!map || !isReady || !isFocused) {
      return undefined;
    }
    return controller.connect({
      map,
      adapter,
      onCameraIdle: camera => handleCameraIdle(camera),
    });
  }, [controller, adapter, isReady, isFocused, isRotateEnabled]);

  return (
    <LibraryMapView
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      userInterfaceStyle={theme}
      mapPadding={isPadded ? insets : undefined}
      appleLogoInsets={insets}
      legalLabelInsets={insets}
      showsTraffic={showsTraffic}
      showsUserLocation={showsUserLocation}
      userLocationUpdateInterval={USER_LOCATION_INTERVAL_MS}
      userLocationFastestInterval={USER_LOCATION_INTERVAL_MS}
      rotateEnabled={isRotateEnabled}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChange={controller.handleMove}
      onRegionChangeComplete={controller.handleIdle}
      onPanDrag={() => {
        controller.handleDrag();
        onDrag?.();
      }}
      onLongPress={({nativeEvent}) =>
        onLongPress?.(fromLatLng(nativeEvent.coordinate))
      }>
      {children}
    </LibraryMapView>
  );
}
