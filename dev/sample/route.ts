import {MAX_CUSTOMER_COUNT} from '@/entities/customer/customer';
import {
  AVENUE_NAMES,
  getIntersection,
  HOUSES,
  STREET_NAMES,
  type GridPoint,
  type House,
} from '../map/neighborhood';
import {createRandom} from './random';

export interface Route {
  /** The customers' houses, in driving order. */
  houses: House[];
  /** The corners and curbside stops of one lap, in driving order. */
  waypoints: GridPoint[];
}

/** Both ranges are inclusive. An even number of avenues closes the lap. */
interface Area {
  avenues: [number, number];
  streets: [number, number];
}

/** Drives south on the first avenue, north on the next, and so on. */
function createRoute({avenues, streets}: Area, houseCount: number): Route {
  const random = createRandom(104_729);
  const selectedHouses = new Set(
    HOUSES.filter(
      ({avenueIndex, blockIndex}) =>
        avenueIndex >= avenues[0] &&
        avenueIndex <= avenues[1] &&
        blockIndex >= streets[0] &&
        blockIndex < streets[1],
    )
      .map(house => ({house, rank: random()}))
      .sort((a, b) => a.rank - b.rank)
      .slice(0, houseCount)
      .map(({house}) => house),
  );

  const route: Route = {houses: [], waypoints: []};
  for (let index = avenues[0]; index <= avenues[1]; index += 1) {
    const houses = HOUSES.filter(
      house => house.avenueIndex === index && selectedHouses.has(house),
    );
    const southEnd = getIntersection(index, streets[0]);
    const stopPositions = [...new Set(houses.map(house => house.y))];
    const waypoints = [
      southEnd,
      ...stopPositions.map(y => ({x: southEnd.x, y})),
      getIntersection(index, streets[1]),
    ];
    const isNorthbound = (index - avenues[0]) % 2 === 1;
    route.houses.push(...(isNorthbound ? houses : houses.toReversed()));
    route.waypoints.push(
      ...(isNorthbound ? waypoints : waypoints.toReversed()),
    );
  }
  return route;
}

/** One house of each route has this many customers. */
export const FLAT_COUNT = 3;

export const SAMPLE_ROUTE = createRoute(
  {avenues: [10, 13], streets: [5, 9]},
  80 - (FLAT_COUNT - 1),
);

export const LARGE_ROUTE = createRoute(
  {
    avenues: [0, AVENUE_NAMES.length - 1],
    streets: [0, STREET_NAMES.length - 1],
  },
  MAX_CUSTOMER_COUNT - (FLAT_COUNT - 1),
);
