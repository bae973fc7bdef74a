import type {ReactNode, Ref} from 'react';
import type {Coordinate} from '@/shared/lib/geo';
import type {MapCamera} from '@/shared/lib/mapProjection';

export interface MapViewHandle {
  /** Moves to `camera`; a `durationMs` of 0 moves instantly. */
  moveCamera: (camera: MapCamera, durationMs: number) => void;
  /** As `moveCamera`, but leaves the zoom alone so that a pinch can proceed. */
  panCamera: (camera: MapCamera, durationMs: number) => void;
}

/**
 * The map fills its parent. It accepts camera commands at any time, and it
 * restores the latest camera whenever the native view is recreated.
 */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  label: string;
  /** Read on mount only. */
  initialCamera: MapCamera;
  /** False while another screen covers the map. */
  isFocused: boolean;
  /** Dp between the bottom edge and the provider's logo and legal link. */
  attributionInset?: number;
  showsTraffic?: boolean;
  showsUserLocation?: boolean;
  /** Called when a gesture or a camera command has finished moving the map. */
  onCameraIdle: (camera: MapCamera) => void;
  /** Called at least once per drag, and never for a camera command. */
  onDrag?: () => void;
  onLongPress?: (coordinate: Coordinate) => void;
  /** `MapMarker` elements. */
  children?: ReactNode;
}

/**
 * Android rasterizes `children` once, so a change of appearance needs a new
 * `key`. `zIndex` must be constant for a `key`.
 */
export interface MapMarkerProps {
  coordinate: Coordinate;
  label: string;
  /** The side of the square that is centered on `coordinate`, in dp. */
  size: number;
  zIndex: number;
  onPress: () => void;
  children: ReactNode;
}
