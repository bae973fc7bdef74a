import {string} from 'yup';
import {collapseWhitespace} from './text';

export const MAX_NOTE_LENGTH = 500;

/** Trims the text and limits it to `maxLength` Unicode code points. */
export function createTextSchema(fieldName: string, maxLength: number) {
  return string()
    .defined()
    .transform((text: string) => text.trim().normalize('NFC'))
    .test('maxLength', (text, context) => {
      const excessLength = [...text].length - maxLength;
      return (
        excessLength <= 0 ||
        context.createError({
          message: `Keep the ${fieldName} to ${maxLength} characters (${excessLength} too many).`,
        })
      );
    });
}

export function createSingleLineSchema(fieldName: string, maxLength: number) {
  return createTextSchema(fieldName, maxLength).transform(collapseWhitespace);
}
