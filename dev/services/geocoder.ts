import type {Geocoder} from '@/services/geocoder';
import {getDistanceMeters} from '@/shared/lib/geo';
import {normalizeText} from '@/shared/lib/text';
import {HOUSES} from '../map/neighborhood';
import {useOptions} from '../options';
import {delay} from './delay';

const LATENCY_MS = 300;
const SLOW_LATENCY_MS = 10_000;
const MAX_HOUSE_DISTANCE_METERS = 100;

async function simulateRequest() {
  const {network} = useOptions.getState();
  await delay(network === 'slow' ? SLOW_LATENCY_MS : LATENCY_MS);
  if (network === 'offline') {
    throw new Error('The lookup failed because network is "offline".');
  }
}

export const geocoder: Geocoder = {
  async reverse(lat, lng) {
    await simulateRequest();
    const distances = HOUSES.map(house =>
      getDistanceMeters({lat, lng}, house.coordinate),
    );
    const minDistance = Math.min(...distances);
    const house = HOUSES[distances.indexOf(minDistance)];
    if (!house || minDistance > MAX_HOUSE_DISTANCE_METERS) {
      throw new Error(`No house is near lat ${lat}, lng ${lng}.`);
    }
    return house.address;
  },

  /** Matches on the house number and the first word of the avenue. */
  async forward(address) {
    await simulateRequest();
    const [number, avenue] = normalizeText(address).split(/[ ,]+/);
    const house = HOUSES.find(candidate =>
      candidate.address.toLowerCase().startsWith(`${number} ${avenue} `),
    );
    return house?.coordinate ?? null;
  },
};
