import type {Feature, FeatureCollection, Geometry} from 'geojson';
import {createRandom, getCyclicItem} from '../sample/random';
import {
  AVENUE_NAMES,
  getIntersection,
  HOUSES,
  PARKS,
  STREET_NAMES,
  toCoordinate,
  TOWN_NAME,
  type GridPoint,
} from './neighborhood';

const GRID_END = getIntersection(
  AVENUE_NAMES.length - 1,
  STREET_NAMES.length - 1,
);
const MAIN_ROAD_INTERVAL = 7;
const MAIN_ROAD_EXTENSION_METERS = 20_000;
const LINE_STEP_METERS = 20;
const TRAFFIC_LEVELS = ['free', 'slow', 'free', 'free', 'jammed', 'free'];
const GRATICULE_STEP_DEGREES = 5;

const random = createRandom(7919);

function toPosition(point: GridPoint): number[] {
  const {lat, lng} = toCoordinate(point);
  return [lng, lat];
}

function createFeature(kind: string, geometry: Geometry, name = ''): Feature {
  return {type: 'Feature', geometry, properties: {kind, name}};
}

function createPoint(point: GridPoint): Geometry {
  return {type: 'Point', coordinates: toPosition(point)};
}

function createLine(from: GridPoint, to: GridPoint): Geometry {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const stepCount = Math.ceil(length / LINE_STEP_METERS);
  const coordinates = Array.from({length: stepCount + 1}, (_, step) =>
    toPosition({
      x: from.x + ((to.x - from.x) * step) / stepCount,
      y: from.y + ((to.y - from.y) * step) / stepCount,
    }),
  );
  return {type: 'LineString', coordinates};
}

function createRectangle({x, y}: GridPoint, width: number, height: number) {
  const [west, east] = [x - width / 2, x + width / 2];
  const [south, north] = [y - height / 2, y + height / 2];
  const ring = [
    {x: west, y: south},
    {x: east, y: south},
    {x: east, y: north},
    {x: west, y: north},
    {x: west, y: south},
  ];
  return {type: 'Polygon' as const, coordinates: [ring.map(toPosition)]};
}

/** Main roads continue out of town. */
function getExtensionMeters(roadIndex: number): number {
  return roadIndex % MAIN_ROAD_INTERVAL === 0 ? MAIN_ROAD_EXTENSION_METERS : 0;
}

const avenues = AVENUE_NAMES.map((name, index) => {
  const {x} = getIntersection(index, 0);
  const extension = getExtensionMeters(index);
  const line = createLine({x, y: -extension}, {x, y: GRID_END.y + extension});
  return createFeature('road', line, name);
});

const streets = STREET_NAMES.map((name, index) => {
  const {y} = getIntersection(0, index);
  const extension = getExtensionMeters(index);
  const line = createLine({x: -extension, y}, {x: GRID_END.x + extension, y});
  return createFeature('road', line, name);
});

const traffic = AVENUE_NAMES.flatMap((_avenue, avenueIndex) =>
  STREET_NAMES.slice(1).map((_street, blockIndex) =>
    createFeature(
      'traffic',
      createLine(
        getIntersection(avenueIndex, blockIndex),
        getIntersection(avenueIndex, blockIndex + 1),
      ),
      getCyclicItem(TRAFFIC_LEVELS, avenueIndex * 5 + blockIndex),
    ),
  ),
);

const houses = HOUSES.flatMap(house => [
  createFeature(
    'house',
    createRectangle(house, 14 + random() * 5, 11 + random() * 4),
  ),
  createFeature('houseNumber', createPoint(house), String(house.number)),
]);

const parks = PARKS.flatMap(({name, avenueIndex, blockIndex}) => {
  const center = getIntersection(avenueIndex + 0.5, blockIndex + 0.5);
  return [
    createFeature('park', createRectangle(center, 68, 136)),
    createFeature('parkName', createPoint(center), name),
  ];
});

const river = createFeature(
  'river',
  createLine({x: -20_000, y: -140}, {x: 20_000, y: -140}),
);

const town = createFeature(
  'town',
  createPoint({x: GRID_END.x / 2, y: GRID_END.y / 2}),
  TOWN_NAME,
);

/** Meridians and parallels, which give a wide view something to show. */
const graticule = Array.from(
  {length: 360 / GRATICULE_STEP_DEGREES},
  (_, index) => index * GRATICULE_STEP_DEGREES - 180,
).map(degrees => {
  const meridian = [-85, 85].map(lat => [degrees, lat]);
  const parallel = [-180, 180].map(lng => [lng, degrees]);
  const coordinates =
    Math.abs(degrees) < 85 ? [meridian, parallel] : [meridian];
  return createFeature('graticule', {type: 'MultiLineString', coordinates});
});

export const MAP_FEATURES: FeatureCollection = {
  type: 'FeatureCollection',
  features: [
    ...[avenues, streets, traffic, houses, parks, graticule].flat(),
    river,
    town,
  ],
};
