import {useImperativeHandle, useState} from 'react';
import {Platform, View, type LayoutChangeEvent} from 'react-native';
import type {Size} from '@/shared/lib/mapProjection';
import {createThemedStyles, useIsDarkTheme} from '@/shared/theme/theme';
import type {MapViewProps} from '../../map';
import {createCameraController} from './cameraController';
import {MapSurface} from './MapSurface';

/** Decides when a native map exists, and keeps the camera while none does. */
export function MapView({ref, initialCamera, ...surfaceProps}: MapViewProps) {
  const styles = useStyles();
  const theme = useIsDarkTheme() ? 'dark' : 'light';
  const [controller] = useState(() => createCameraController(initialCamera));
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const [isRotated, setIsRotated] = useState(initialCamera.heading !== 0);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, durationMs) {
        setIsRotated(camera.heading !== 0);
        controller.moveCamera(camera, durationMs);
      },
      panCamera(camera, durationMs) {
        setIsRotated(camera.heading !== 0);
        controller.panCamera(camera, durationMs);
      },
    }),
    [controller],
  );

  function handleLayout({nativeEvent}: LayoutChangeEvent) {
    const {width, height} = nativeEvent.layout;
    setSize({width, height});
  }

  // Google Maps leaks its renderer when a covered screen is reattached, and
  // reads the theme only at creation.
  const isAndroid = Platform.OS === 'android';
  const isSuspended = isAndroid && !surfaceProps.isFocused;
  const hasArea = size.width > 0 && size.height > 0;

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {hasArea && !isSuspended && (
        <MapSurface
          {...surfaceProps}
          key={isAndroid ? theme : undefined}
          controller={controller}
          size={size}
          theme={theme}
          isRotated={isRotated}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.inset,
  },
}));
