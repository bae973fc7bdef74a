import {createSingleLineSchema, createTextSchema} from './textSchema';

const schema = createTextSchema('note', 3);

test.each([
  ['surrounding spaces', ' abc '],
  ['the second code unit of an emoji', 'ab🙂'],
  ['a combining accent', 'abe\u0301'],
])('the limit does not count %s', (_, text) => {
  expect(schema.isValidSync(text)).toBe(true);
});

test('the message names the field, the limit and the excess', () => {
  expect(() => schema.validateSync('abcde')).toThrow(
    'Keep the note to 3 characters (2 too many).',
  );
});

test('a text keeps its line breaks', () => {
  expect(schema.validateSync('a\nb')).toBe('a\nb');
});

test('a single line collapses its whitespace', () => {
  expect(createSingleLineSchema('name', 3).validateSync('a \n b')).toBe('a b');
});
