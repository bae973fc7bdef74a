import {useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {MapLayout} from './cameraGeometry';

/** Used until the overlays have been measured. */
const ESTIMATED_INSETS = {top: 100, bottom: 200};

export function useMapLayout() {
  const frame = useSafeAreaFrame();
  const [width, setWidth] = useState(frame.width);
  const [height, setHeight] = useState(frame.height);
  const [topInset, setTopInset] = useState(ESTIMATED_INSETS.top);
  const [bottomInset, setBottomInset] = useState(ESTIMATED_INSETS.bottom);
  // Android resets its camera on each change, so this only ever grows.
  const [attributionInset, setAttributionInset] = useState(0);

  const layout = useMemo<MapLayout>(
    () => ({width, height, topInset, bottomInset}),
    [width, height, topInset, bottomInset],
  );

  return {
    layout,
    attributionInset,
    onMapLayout: createLayoutHandler((mapHeight, mapWidth) => {
      setWidth(mapWidth);
      setHeight(mapHeight);
    }),
    onTopOverlayLayout: createLayoutHandler(setTopInset),
    onCardLayout: createLayoutHandler(cardHeight => {
      setBottomInset(cardHeight);
      setAttributionInset(inset => Math.max(inset, cardHeight));
    }),
  };
}

/** Ignores the empty layout of a hidden screen. */
function createLayoutHandler(onSize: (height: number, width: number) => void) {
  return ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    if (layout.height > 0) {
      onSize(layout.height, layout.width);
    }
  };
}
