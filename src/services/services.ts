import {createContext, use, type ComponentType} from 'react';
import type {DateTimePickerProps} from '@/shared/ui/DateTimeField';
import type {Geocoder} from './geocoder';
import type {LocationSource} from './locationSource';
import type {MapMarkerProps, MapViewProps} from './map';
import type {Repository} from './repository';

export interface NetworkMonitor {
  /** Reports the state once known and on each change; returns `unsubscribe`. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface Device {
  setKeepAwake: (isEnabled: boolean) => void;
  triggerHaptic: () => void;
  openSettings: () => void;
}

/** Everything that the app needs from the platform. */
export interface Services {
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  locationSource: LocationSource;
  geocoder: Geocoder;
  networkMonitor: NetworkMonitor;
  device: Device;
  repository: Repository;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider.');
  }
  return services;
}
