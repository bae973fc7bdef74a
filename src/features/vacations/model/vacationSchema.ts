import {object, string} from 'yup';
import type {DateRange} from '@/entities/vacation/vacation';
import {getCurrentDate} from '@/shared/lib/dates';

export const vacationSchema = object({
  startDate: string().required(),
  endDate: string()
    .nullable()
    .defined()
    .test(
      'notBeforeStart',
      'The last day can’t be before the first day.',
      (endDate, context) =>
        endDate === null || endDate >= (context.parent as DateRange).startDate,
    )
    .test(
      'notInPast',
      'The last day has already passed. Choose today or later.',
      endDate => endDate === null || endDate >= getCurrentDate(),
    ),
});
