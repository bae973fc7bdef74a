import type {Geocoder} from '../../geocoder';
import {createHttpGeocoder} from './httpGeocoder';

const BASE_URL_PATTERN = /^https:\/\/[^\s/?#][^\s?#]*$/i;

function rejectLookup(): Promise<never> {
  return Promise.reject(
    new Error('GEOCODER_URL must be an https:// URL without a query.'),
  );
}

/** Without a valid `baseUrl`, both calls reject and no request is sent. */
export function createGeocoder(baseUrl: string | undefined): Geocoder {
  return baseUrl && BASE_URL_PATTERN.test(baseUrl)
    ? createHttpGeocoder(baseUrl)
    : {reverse: rejectLookup, forward: rejectLookup};
}
