import {
  createArrayGuard,
  createNullableGuard,
  createObjectGuard,
  isNumber,
  isString,
} from './guards';

const isRecord = createObjectGuard({
  name: createNullableGuard(isString),
  values: createArrayGuard(isNumber),
});

test.each([
  ['every field', {name: 'A', values: [1.5]}],
  ['null in a nullable field', {name: null, values: []}],
  ['an unknown field', {name: 'A', values: [], extra: true}],
])('an object guard accepts %s', (_, value) => {
  expect(isRecord(value)).toBe(true);
});

test.each([
  ['null', null],
  ['a missing nullable field', {values: []}],
  ['one invalid array element', {name: 'A', values: [1, '2']}],
  ['a number that JSON cannot hold', {name: 'A', values: [NaN]}],
])('an object guard rejects %s', (_, value) => {
  expect(isRecord(value)).toBe(false);
});
