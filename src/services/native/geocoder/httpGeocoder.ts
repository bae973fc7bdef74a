import {GEOCODER_TIMEOUT_MS, type Geocoder} from '../../geocoder';
import {parseReverseReply, parseSearchReply} from './nominatimReplies';

/** Nominatim refuses the default User-Agent of an HTTP library. */
const HEADERS = {Accept: 'application/json', 'User-Agent': 'Porchlight'};
const BUILDING_ZOOM = '18';

/** A client for the Nominatim API at `baseUrl`, which may include a path. */
export function createHttpGeocoder(baseUrl: string): Geocoder {
  const urlPrefix = baseUrl.replace(/\/+$/, '');

  async function fetchJson(
    path: string,
    parameters: Record<string, string>,
  ): Promise<unknown> {
    // React Native has no `AbortSignal.timeout` and only part of `URL`.
    const query = new URLSearchParams({format: 'jsonv2', ...parameters});
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), GEOCODER_TIMEOUT_MS);
    try {
      const response = await fetch(`${urlPrefix}${path}?${query.toString()}`, {
        headers: HEADERS,
        signal: controller.signal,
      });
      if (!response.ok) {
        throw new Error(`${path} answered with status ${response.status}.`);
      }
      return await response.json();
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async reverse(lat, lng) {
      const reply = await fetchJson('/reverse', {
        lat: lat.toFixed(6),
        lon: lng.toFixed(6),
        zoom: BUILDING_ZOOM,
        addressdetails: '1',
      });
      return parseReverseReply(reply);
    },

    async forward(address) {
      const reply = await fetchJson('/search', {q: address, limit: '1'});
      return parseSearchReply(reply);
    },
  };
}
