import {boolean, object, string} from 'yup';
import {COMPLAINT_CATEGORIES} from '@/entities/complaint/complaint';
import {createTextSchema, MAX_NOTE_LENGTH} from '@/shared/lib/textSchema';

export const complaintSchema = object({
  category: string().oneOf(COMPLAINT_CATEGORIES).required('Choose a category.'),
  text: createTextSchema('complaint', MAX_NOTE_LENGTH).required(
    'Write what happened.',
  ),
  date: string().required(),
  resolved: boolean().required(),
});
