import {GEOCODER_TIMEOUT_MS} from '@/services/geocoder';

/** Resolves to null when `lookup` rejects or times out, or `signal` aborts. */
export function awaitLookup<T>(
  lookup: Promise<T>,
  signal: AbortSignal,
): Promise<T | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => settle(null), GEOCODER_TIMEOUT_MS);
    function settle(result: T | null) {
      clearTimeout(timer);
      resolve(result);
    }
    signal.addEventListener('abort', () => settle(null));
    lookup.then(settle, () => settle(null));
  });
}
