import type {Customer} from '@/entities/customer/customer';
import {
  DEFAULT_MARKER_COLOR,
  MARKER_COLORS,
} from '@/entities/customer/markerColors';
import type {Timestamp} from '@/shared/lib/dates';
import {createRandom, getCyclicItem} from './random';
import {FLAT_COUNT, type Route} from './route';

const HERALD = {paperType: 'Herald', colorName: 'Blue'};
const TRIBUNE = {paperType: 'Tribune', colorName: 'Orange'};
const JOURNAL = {paperType: 'Journal', colorName: 'Green'};
const POST = {paperType: 'Post', colorName: 'Red'};
const GAZETTE = {paperType: 'Gazette', colorName: 'Purple'};
const PAPERS = [HERALD, HERALD, HERALD, TRIBUNE, JOURNAL, POST, GAZETTE];

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const SCHEDULES = [
  ...Array<number[]>(6).fill(EVERY_DAY),
  [1, 2, 3, 4, 5],
  [1, 2, 3, 4, 5, 6],
  [1, 3, 5],
  [0, 4, 5, 6],
  [0, 6],
  [0],
];

const SURNAMES = (
  'Okafor Lindqvist Alvarez Whitford Nguyen Brennan Patel Kowalski Haddad ' +
  'Moreau Tanaka O’Connell Fischer Mensah Rossi Castillo Novak Abbott Müller ' +
  'Sandoval Kim Delaney Petrov'
).split(' ');
const INITIALS = [...'RMJATLSEDCH'];

const NOTES = [
  'Side porch, mind the gate',
  'In the tube under the mailbox',
  'Dog in the yard, throw from the drive',
  'Double-bag when it rains',
  'On the top step, uses a walker',
  'Sprinklers start at 5',
  'Quiet please, baby asleep',
];

const FLATS_HOUSE_INDEX = 44;

/** Returns the customers in route order, without target times. */
export function createCustomers(route: Route, createdAt: Timestamp) {
  const random = createRandom(15_485_863);

  function pickItem<T>(items: readonly T[]): T {
    return getCyclicItem(items, Math.floor(random() * items.length));
  }

  const homes = route.houses.flatMap(({address, coordinate}, index) =>
    index === FLATS_HOUSE_INDEX
      ? Array.from({length: FLAT_COUNT}, (_, flatIndex) => ({
          ...coordinate,
          address: `${address}, Flat ${flatIndex + 1}`,
          days: EVERY_DAY,
        }))
      : [{...coordinate, address, days: pickItem(SCHEDULES)}],
  );

  return homes.map((home, index): Customer => {
    const {paperType, colorName} = pickItem(PAPERS);
    const color = MARKER_COLORS.find(({name}) => name === colorName);
    const name = `${pickItem(INITIALS)}. ${getCyclicItem(SURNAMES, index)}`;
    return {
      ...home,
      id: `customer-${index}`,
      name: random() < 0.7 ? name : null,
      color: (color ?? DEFAULT_MARKER_COLOR).value,
      paperType,
      copies: random() < 0.15 ? 2 : 1,
      targetTime: null,
      notes: random() < 0.4 ? pickItem(NOTES) : '',
      routeOrder: index,
      createdAt,
      updatedAt: createdAt,
    };
  });
}
