import {GEOCODER_TIMEOUT_MS} from '@/services/geocoder';

/** Resolves to null when `lookup` rejects or exceeds the timeout. */
export function awaitLookup<T>(lookup: Promise<T>): Promise<T | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(null), GEOCODER_TIMEOUT_MS);
    void lookup
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
