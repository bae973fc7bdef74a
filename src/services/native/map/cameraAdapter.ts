import type LibraryMapView from 'react-native-maps';
import type {Camera, LatLng} from 'react-native-maps';
import type {Coordinate} from '@/shared/lib/geo';
import type {MapCamera} from '@/shared/lib/mapProjection';

export type NativeMap = Pick<
  LibraryMapView,
  'animateCamera' | 'coordinateForPoint' | 'getCamera' | 'setCamera'
>;

/** Converts between `MapCamera` and one provider's camera, for one layout. */
export interface CameraAdapter {
  toNativeCamera: (camera: MapCamera) => Camera;
  /** Resolves to null when `map` has no stable camera to read. */
  readCamera: (map: NativeMap) => Promise<MapCamera | null>;
}

export function toLatLng({lat, lng}: Coordinate): LatLng {
  return {latitude: lat, longitude: lng};
}

export function fromLatLng({latitude, longitude}: LatLng): Coordinate {
  return {lat: latitude, lng: longitude};
}

/** Returns the equivalent of `degrees` in 0..360. */
export function normalizeHeading(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}
