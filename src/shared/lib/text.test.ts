import {formatCount, joinDetails, normalizeText} from './text';

test.each([
  ['  Maple \n Avenue ', 'maple avenue'],
  ['Église', 'eglise'],
  ['Große Straße', 'grosse strasse'],
  ['Łódź', 'lodz'],
  ['İzmir', 'izmir'],
  ['O’Brien', 'obrien'],
  ['‘t Hooft', 't hooft'],
])('normalizeText turns %j into %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each([
  [0, '0 stops'],
  [1, '1 stop'],
  [2, '2 stops'],
])('formatCount formats %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'stop')).toBe(expected);
});

test('joinDetails omits empty parts', () => {
  expect(joinDetails('a', null, '', false, 'b')).toBe('a · b');
});
