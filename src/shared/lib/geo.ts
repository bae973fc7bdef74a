import {bearing} from '@turf/bearing';
import {distance} from '@turf/distance';

export interface Coordinate {
  lat: number;
  lng: number;
}

/** Returns the great-circle distance. */
export function getDistanceMeters(from: Coordinate, to: Coordinate): number {
  return distance([from.lng, from.lat], [to.lng, to.lat]) * 1000;
}

/** Returns degrees clockwise from north, in -180..180. */
export function getBearingDegrees(from: Coordinate, to: Coordinate): number {
  return bearing([from.lng, from.lat], [to.lng, to.lat]);
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Formats as "Lat, Lng", the address of a customer without a lookup result. */
export function formatCoordinate({lat, lng}: Coordinate): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function isFormattedCoordinate(text: string): boolean {
  return /^-?\d+\.\d{5}, -?\d+\.\d{5}$/.test(text);
}

export function formatDistance(meters: number): string {
  return `${Math.round(meters)} m`;
}
