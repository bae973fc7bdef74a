import {object, string} from 'yup';
import {parseAmount} from '@/shared/lib/money';
import {createTextSchema, MAX_NOTE_LENGTH} from '@/shared/lib/textSchema';

const MAX_AMOUNT_CENTS = 999_999;
const RANGE_MESSAGE = 'Enter an amount from 0.01 to 9,999.99.';

function getAmountError(text: string): string | null {
  const result = parseAmount(text);
  if ('cents' in result) {
    return result.cents >= 1 && result.cents <= MAX_AMOUNT_CENTS
      ? null
      : RANGE_MESSAGE;
  }
  return {
    empty: 'Enter the amount.',
    negative: RANGE_MESSAGE,
    tooManyDecimals: 'Use at most two decimals, like 2.50.',
    ambiguous: `“${text.trim()}” could mean thousands or decimals. Leave out the separator, or use two decimals.`,
    invalid: 'Enter the amount as a number, like 2.50.',
  }[result.error];
}

/** `text` must have passed `tipSchema`. */
export function toAmountCents(text: string): number {
  const result = parseAmount(text);
  if ('error' in result) {
    throw new Error(`The amount "${text}" cannot be parsed: ${result.error}.`);
  }
  return result.cents;
}

export const tipSchema = object({
  amount: string()
    .defined()
    .test('amount', (text, context) => {
      const message = getAmountError(text);
      // A function keeps yup from expanding "${...}" in the typed text.
      return message === null || context.createError({message: () => message});
    }),
  date: string().required(),
  note: createTextSchema('note', MAX_NOTE_LENGTH),
});
