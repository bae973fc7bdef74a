import {buildCoordinate, ORIGIN} from '@test/builders';
import {getStreetSide} from './streetSide';

test.each([
  ['right of a driver heading north', 0, {north: 30, east: 10}, 'right'],
  ['left of a driver heading north', 0, {north: 30, east: -10}, 'left'],
  ['east of a driver heading south', 180, {north: -30, east: 10}, 'left'],
  ['just within 100 m', 0, {east: 99}, 'right'],
  ['just beyond 100 m', 0, {east: 101}, null],
  ['under 5 m to the side', 0, {north: 10, east: 4}, null],
  ['far ahead within the heading error', 0, {north: 90, east: 10}, null],
  ['beside a driver without a heading', null, {east: 20}, null],
])('getStreetSide for a house %s', (_, heading, offset, expectedSide) => {
  expect(getStreetSide(ORIGIN, heading, buildCoordinate(offset))).toBe(
    expectedSide,
  );
});
