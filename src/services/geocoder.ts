import type {Coordinate} from '@/shared/lib/geo';

export const GEOCODER_TIMEOUT_MS = 5000;

/** Both calls reject when the lookup is unconfigured, refused or malformed. */
export interface Geocoder {
  reverse: (lat: number, lng: number) => Promise<string>;
  /** Resolves to null when nothing matches `address`. */
  forward: (address: string) => Promise<Coordinate | null>;
}
