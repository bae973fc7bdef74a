import {TODAY} from '@test/builders';
import {complaintSchema} from './complaintSchema';

function validateComplaint(overrides) {
  return complaintSchema.validateSync({
    category: 'wet',
    text: 'Soaked',
    date: TODAY,
    resolved: false,
    ...overrides,
  });
}

test.each([1, 500])('accepts a text of length %i', length => {
  expect(() => validateComplaint({text: 'a'.repeat(length)})).not.toThrow();
});

test.each(['', ' \n '])('refuses the blank text %j', text => {
  expect(() => validateComplaint({text})).toThrow('Write what happened.');
});

test('refuses a text of length 501', () => {
  expect(() => validateComplaint({text: 'a'.repeat(501)})).toThrow(
    'Keep the complaint to 500 characters (1 too many).',
  );
});

test('requires a category', () => {
  expect(() => validateComplaint({category: undefined})).toThrow(
    'Choose a category.',
  );
});
