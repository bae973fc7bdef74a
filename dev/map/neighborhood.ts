import type {Coordinate} from '@/shared/lib/geo';

/** Meters east and north of the south-west corner of the street grid. */
export interface GridPoint {
  x: number;
  y: number;
}

export interface House extends GridPoint {
  avenueIndex: number;
  blockIndex: number;
  number: number;
  address: string;
  coordinate: Coordinate;
}

export const TOWN_NAME = 'Maplewood';

/** Avenues run north; every house faces one. */
export const AVENUE_NAMES = (
  'Acacia Beech Birch Cedar Cherry Chestnut Cypress Elm Hawthorn Hazel Maple ' +
  'Juniper Laurel Linden Magnolia Oak Pine Poplar Rowan Spruce Walnut Willow'
)
  .split(' ')
  .map(name => `${name} Avenue`);

/** Streets run east and separate the blocks. */
export const STREET_NAMES = (
  'River Mill Bridge Station Market Chapel Alder School Orchard Garden ' +
  'Meadow Spring Hill Summit'
)
  .split(' ')
  .map(name => `${name} Street`);

const AVENUE_SPACING_METERS = 96;
const BLOCK_LENGTH_METERS = 160;
const HOUSE_SETBACK_METERS = 23;
const LOT_OFFSETS_METERS = [25, 47, 69, 91, 113, 135];

/** Each park fills one block on the east side of its avenue. */
export const PARKS = [
  {name: 'Juniper Green', avenueIndex: 11, blockIndex: 7},
  {name: 'Founders Park', avenueIndex: 8, blockIndex: 5},
  {name: 'Mill Field', avenueIndex: 15, blockIndex: 2},
  {name: 'Cherry Common', avenueIndex: 4, blockIndex: 10},
];

const ORIGIN = {lat: 41.5, lng: -93.9};
const METERS_PER_DEGREE = {lat: 111_195, lng: 83_280};

/** Bends the grid slightly, so that the streets curve. */
export function toCoordinate({x, y}: GridPoint): Coordinate {
  return {
    lat: ORIGIN.lat + (y + 16 * Math.cos(x / 420)) / METERS_PER_DEGREE.lat,
    lng: ORIGIN.lng + (x + 16 * Math.sin(y / 330)) / METERS_PER_DEGREE.lng,
  };
}

export function getIntersection(
  avenueIndex: number,
  streetIndex: number,
): GridPoint {
  return {
    x: avenueIndex * AVENUE_SPACING_METERS,
    y: streetIndex * BLOCK_LENGTH_METERS,
  };
}

function isPark(avenueIndex: number, blockIndex: number): boolean {
  return PARKS.some(
    park => park.avenueIndex === avenueIndex && park.blockIndex === blockIndex,
  );
}

function createBlockHouses(avenueIndex: number, blockIndex: number): House[] {
  const corner = getIntersection(avenueIndex, blockIndex);
  const sides = [-1, 1].filter(
    side => !isPark(side < 0 ? avenueIndex - 1 : avenueIndex, blockIndex),
  );
  return LOT_OFFSETS_METERS.flatMap((offset, lotIndex) =>
    sides.map(side => {
      const x = corner.x + side * HOUSE_SETBACK_METERS;
      const y = corner.y + offset;
      const number = (blockIndex + 1) * 100 + lotIndex * 4 + (side < 0 ? 1 : 2);
      const address = `${number} ${AVENUE_NAMES[avenueIndex]}`;
      const coordinate = toCoordinate({x, y});
      return {x, y, avenueIndex, blockIndex, number, address, coordinate};
    }),
  );
}

/** Ordered by avenue, then from south to north. */
export const HOUSES = AVENUE_NAMES.flatMap((_avenue, avenueIndex) =>
  STREET_NAMES.slice(1).flatMap((_street, blockIndex) =>
    createBlockHouses(avenueIndex, blockIndex),
  ),
);
