import type {Customer} from '@/entities/customer/customer';
import {
  getDistanceMeters,
  isFormattedCoordinate,
  type Coordinate,
} from '@/shared/lib/geo';
import {collapseWhitespace, normalizeText} from '@/shared/lib/text';

const MAX_STREET_COUNT = 3;
const MAX_STREET_DISTANCE_METERS = 500;

/** Matches 12, 12a, 12/3 and 216-02, but not the ordinal in "5th Avenue". */
const LEADING_NUMBER_PATTERN = /^\d+(?:[-/]\d+)?[a-z]?(?=\s|$)/i;

function splitAddress(address: string) {
  const line = collapseWhitespace(address.split(',')[0] ?? '');
  const houseNumber = LEADING_NUMBER_PATTERN.exec(line)?.[0] ?? '';
  return {houseNumber, street: line.slice(houseNumber.length).trim()};
}

/** Returns the streets of the customers nearest to `pin`, nearest first. */
export function getNearbyStreets(
  customers: readonly Customer[],
  pin: Coordinate,
): string[] {
  const streets = customers
    .map(customer => ({customer, distance: getDistanceMeters(pin, customer)}))
    .filter(
      ({customer, distance}) =>
        distance <= MAX_STREET_DISTANCE_METERS &&
        !isFormattedCoordinate(customer.address),
    )
    .sort((a, b) => a.distance - b.distance)
    .map(({customer}) => splitAddress(customer.address).street);
  return [...new Set(streets)].filter(Boolean);
}

/** Returns the `streets` that continue `address`, each with the full result. */
export function getStreetCompletions(
  streets: readonly string[],
  address: string,
) {
  const typed = splitAddress(isFormattedCoordinate(address) ? '' : address);
  const prefix = normalizeText(typed.street);
  return streets
    .filter(
      street =>
        street !== typed.street && normalizeText(street).startsWith(prefix),
    )
    .slice(0, MAX_STREET_COUNT)
    .map(street => ({
      street,
      address: `${typed.houseNumber} ${street}`,
      hasHouseNumber: typed.houseNumber !== '',
    }));
}

/** Returns the papers in use, most recently added first. */
export function getKnownPapers(customers: readonly Customer[]): string[] {
  const papers = customers.map(customer => customer.paperType).reverse();
  return [...new Set(papers)].filter(Boolean);
}
