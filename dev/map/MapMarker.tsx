import {Marker} from 'react-map-gl/maplibre';
import type {MapMarkerProps} from '@/services/map';

export function MapMarker({
  coordinate,
  label,
  size,
  zIndex,
  onPress,
  children,
}: MapMarkerProps) {
  return (
    <Marker
      latitude={coordinate.lat}
      longitude={coordinate.lng}
      subpixelPositioning
      style={{zIndex}}>
      <button
        type="button"
        className="map-marker"
        aria-label={label}
        style={{width: size, height: size}}
        onClick={() => onPress()}>
        {children}
      </button>
    </Marker>
  );
}
