import {setWorkerUrl} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type PointerEvent,
} from 'react';
import MapLibreMap, {type MapRef} from 'react-map-gl/maplibre';
import type {MapViewProps} from '@/services/map';
import {getDistanceMeters, type Coordinate} from '@/shared/lib/geo';
import type {MapCamera} from '@/shared/lib/mapProjection';
import {useIsDarkTheme} from '@/shared/theme/theme';
import {createMapStyle} from './mapStyle';
import {PositionDot} from './PositionDot';
import {MAX_MOVEMENT_PIXELS, useLongPress} from './useLongPress';
import './map.css';

setWorkerUrl(workerUrl);

/** MapLibre's zoom counts 512 px tiles, and `MapCamera`'s counts 256 px. */
const ZOOM_OFFSET = 1;

function toCameraOptions({center, zoom, heading}: MapCamera) {
  return {center, zoom: zoom - ZOOM_OFFSET, bearing: heading};
}

/** Lets the map stop rendering while the vehicle is stationary. */
function isMapAt(map: MapRef, center: Coordinate, heading: number): boolean {
  return (
    getDistanceMeters(map.getCenter(), center) < 0.01 &&
    Math.abs(((map.getBearing() + 360) % 360) - heading) < 0.01
  );
}

export function MapView({
  ref,
  label,
  initialCamera,
  isFocused,
  showsTraffic = false,
  showsUserLocation = false,
  onCameraIdle,
  onDrag,
  onLongPress,
  children,
}: MapViewProps) {
  const [map, setMap] = useState<MapRef | null>(null);
  /** The latest command that arrived before `map` existed. */
  const pendingCameraRef = useRef<MapCamera | null>(null);
  const [isRendering, setIsRendering] = useState(true);
  const isPointerDownRef = useRef(false);
  const {startPress, trackMovement, cancelPress} = useLongPress();
  const isDarkTheme = useIsDarkTheme();
  // Restyling is slow without a GPU, so a hidden map defers a theme change.
  const [isDark, setIsDark] = useState(isDarkTheme);
  if (isFocused && isDark !== isDarkTheme) {
    setIsDark(isDarkTheme);
  }
  const mapStyle = useMemo(
    () => createMapStyle(isDark, showsTraffic),
    [isDark, showsTraffic],
  );

  useEffect(() => {
    map?.getMap().touchZoomRotate.disableRotation();
    map?.getMap().keyboard.disableRotation();
    if (map && pendingCameraRef.current) {
      map.jumpTo(toCameraOptions(pendingCameraRef.current));
      pendingCameraRef.current = null;
    }
  }, [map]);

  useImperativeHandle(ref, () => ({
    moveCamera(camera, duration) {
      pendingCameraRef.current = map ? null : camera;
      map?.easeTo({...toCameraOptions(camera), duration});
    },
    panCamera({center, heading}, duration) {
      if (!map) {
        const {zoom} = pendingCameraRef.current ?? initialCamera;
        pendingCameraRef.current = {center, zoom, heading};
      } else if (
        !isPointerDownRef.current &&
        !map.isZooming() &&
        !isMapAt(map, center, heading)
      ) {
        // Skipped during a gesture, because easeTo aborts gestures.
        map.easeTo({center, bearing: heading, duration, easing: time => time});
      }
    },
  }));

  function handlePointerDown(event: PointerEvent) {
    isPointerDownRef.current = true;
    if (event.target instanceof HTMLCanvasElement) {
      // Without capture, a drag that is released over the card never ends.
      event.target.setPointerCapture(event.pointerId);
    }
    if (map && onLongPress) {
      // Resolved now, because the camera may still move during the press.
      const {offsetX, offsetY} = event.nativeEvent;
      const {lat, lng} = map.unproject([offsetX, offsetY]).wrap();
      startPress(event, () => {
        // Ends the held gesture, which would abort the next camera animation.
        map.stop();
        onLongPress({lat, lng});
      });
    }
  }

  function handlePointerEnd() {
    isPointerDownRef.current = false;
    cancelPress();
  }

  return (
    <div
      className="map"
      data-rendering={isRendering}
      onPointerDown={handlePointerDown}
      onPointerMove={trackMovement}
      onPointerUp={handlePointerEnd}
      onPointerLeave={handlePointerEnd}
      onContextMenu={event => event.preventDefault()}>
      <MapLibreMap
        ref={setMap}
        mapStyle={mapStyle}
        initialViewState={{
          latitude: initialCamera.center.lat,
          longitude: initialCamera.center.lng,
          zoom: initialCamera.zoom - ZOOM_OFFSET,
          bearing: initialCamera.heading,
        }}
        locale={{'Map.Title': label}}
        attributionControl={false}
        clickTolerance={MAX_MOVEMENT_PIXELS}
        dragRotate={false}
        touchPitch={false}
        bearingSnap={0}
        fadeDuration={0}
        onRender={() => setIsRendering(true)}
        onIdle={() => setIsRendering(false)}
        onDragStart={() => onDrag?.()}
        onMoveEnd={({target, viewState}) => {
          const {lat, lng} = target.getCenter().wrap();
          onCameraIdle({
            center: {lat, lng},
            zoom: viewState.zoom + ZOOM_OFFSET,
            heading: (viewState.bearing + 360) % 360,
          });
        }}>
        {children}
        {showsUserLocation && <PositionDot />}
      </MapLibreMap>
    </div>
  );
}
