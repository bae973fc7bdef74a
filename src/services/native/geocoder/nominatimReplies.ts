import {MAX_ADDRESS_LENGTH} from '@/entities/customer/customer';
import type {Coordinate} from '@/shared/lib/geo';
import {isString} from '@/shared/lib/guards';
import {collapseWhitespace} from '@/shared/lib/text';

/** The address fields that can name a house's street, in order of preference. */
const STREET_FIELDS = ['road', 'pedestrian', 'footway', 'place', 'hamlet'];

function getField(value: unknown, field: string): unknown {
  return typeof value === 'object' && value !== null
    ? (value as Record<string, unknown>)[field]
    : undefined;
}

/** Returns an empty string when `field` is missing or is not text. */
function getText(value: unknown, field: string): string {
  const text = getField(value, field);
  return isString(text) ? collapseWhitespace(text) : '';
}

/** Returns a short address such as "128 Maple Avenue". */
export function parseReverseReply(reply: unknown): string {
  const address = getField(reply, 'address');
  const street = STREET_FIELDS.map(field => getText(address, field)).find(
    Boolean,
  );
  const text = street
    ? `${getText(address, 'house_number')} ${street}`
    : getText(reply, 'display_name');
  // Nominatim answers an unknown location with status 200 and {"error": …}.
  if (!text) {
    throw new Error('The /reverse reply contains no address.');
  }
  return text.trim().slice(0, MAX_ADDRESS_LENGTH);
}

function parseDegrees(result: unknown, field: string, limit: number): number {
  const text = getText(result, field);
  const degrees = Number(text);
  if (!text || Number.isNaN(degrees) || Math.abs(degrees) > limit) {
    throw new Error(`The /search reply has an invalid "${field}": "${text}".`);
  }
  return degrees;
}

/** Returns the best match, or null when there is none. */
export function parseSearchReply(reply: unknown): Coordinate | null {
  if (!Array.isArray(reply)) {
    throw new Error('The /search reply is not an array.');
  }
  if (reply.length === 0) {
    return null;
  }
  return {
    lat: parseDegrees(reply[0], 'lat', 90),
    lng: parseDegrees(reply[0], 'lon', 180),
  };
}
