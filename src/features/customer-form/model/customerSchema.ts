import type {Control} from 'react-hook-form';
import {array, boolean, number, object, string, type InferType} from 'yup';
import {MAX_ADDRESS_LENGTH} from '@/entities/customer/customer';
import {TIME_PATTERN} from '@/shared/lib/dates';
import {
  createSingleLineSchema,
  createTextSchema,
  MAX_NOTE_LENGTH,
} from '@/shared/lib/textSchema';

export const MIN_COPIES = 1;
export const MAX_COPIES = 20;

function isValidCopies(text: string): boolean {
  return (
    /^\d+$/.test(text) &&
    Number(text) >= MIN_COPIES &&
    Number(text) <= MAX_COPIES
  );
}

export const customerSchema = object({
  address: createSingleLineSchema('address', MAX_ADDRESS_LENGTH).required(
    'Enter an address.',
  ),
  days: array(number().required())
    .required()
    .min(1, 'Choose at least one delivery day.'),
  color: string().required(),
  paperType: createSingleLineSchema('paper’s name', 40),
  copies: string()
    .trim()
    .defined()
    .test(
      'range',
      `Enter ${MIN_COPIES} to ${MAX_COPIES} copies.`,
      isValidCopies,
    ),
  targetTime: string()
    .nullable()
    .defined()
    .matches(TIME_PATTERN, 'Choose a time of day, like 05:30.'),
  name: createSingleLineSchema('name', 80),
  notes: createTextSchema('notes', MAX_NOTE_LENGTH),
  isDeliveredNext: boolean().required(),
});

export type CustomerFormValues = InferType<typeof customerSchema>;
export type CustomerFormControl = Control<CustomerFormValues>;
