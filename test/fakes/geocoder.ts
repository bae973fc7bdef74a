import type {Coordinate} from '@/shared/lib/geo';
import {buildCoordinate} from '../builders';

export const LOOKED_UP_ADDRESS = '128 Maple Avenue';
export const LOOKED_UP_COORDINATE = buildCoordinate({east: 50});

/** "slow" answers just after the app's 5 s timeout; "delayed" just before it. */
const DELAYS_MS = {delayed: 4900, slow: 5100};

export type GeocoderBehavior =
  'answering' | 'delayed' | 'slow' | 'refused' | 'malformed' | 'missing';

export function createFakeGeocoder(behavior: GeocoderBehavior = 'answering') {
  async function respond<T>(result: T): Promise<T> {
    if (behavior === 'refused') {
      throw new Error('The lookup was refused with status 429.');
    }
    if (behavior === 'malformed') {
      throw new SyntaxError('The lookup reply is not valid JSON.');
    }
    if (behavior === 'delayed' || behavior === 'slow') {
      await new Promise(resolve => setTimeout(resolve, DELAYS_MS[behavior]));
    }
    return result;
  }

  return {
    reverse: jest.fn(async () => {
      if (behavior === 'missing') {
        throw new Error('The lookup reply contains no address.');
      }
      return respond(LOOKED_UP_ADDRESS);
    }),
    forward: jest.fn(() =>
      respond<Coordinate | null>(
        behavior === 'missing' ? null : LOOKED_UP_COORDINATE,
      ),
    ),
  };
}
