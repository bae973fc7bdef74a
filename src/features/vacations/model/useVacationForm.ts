import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, useWatch} from 'react-hook-form';
import {formatDateRange} from '@/entities/vacation/vacation';
import {addDays} from '@/shared/lib/dates';
import {useStores, useToday} from '@/store/storeHooks';
import {useFormSession} from '@/store/useFormSession';
import {vacationSchema} from './vacationSchema';

export function useVacationForm(customerId: string) {
  const {recordActions, viewStore} = useStores();
  const today = useToday();
  const form = useForm({
    resolver: yupResolver(vacationSchema),
    defaultValues: {startDate: today, endDate: null},
  });
  const {control} = form;
  const [startDate, endDate] = useWatch({
    control,
    name: ['startDate', 'endDate'],
  });
  const {status, submitForm} = useFormSession(form);

  return {
    control,
    status,
    startDate,
    endDate,
    setDuration: (dayCount: number) =>
      form.setValue('endDate', addDays(startDate, dayCount - 1), {
        shouldDirty: true,
        shouldValidate: true,
      }),
    saveVacation: () =>
      submitForm(async range => {
        await recordActions.addVacation(customerId, range);
        viewStore.showNotice(`Vacation saved: ${formatDateRange(range)}`);
      }),
  };
}
