import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {formatAmount} from '@/shared/lib/money';
import {createId} from '@/shared/lib/records';
import {useStores, useToday} from '@/store/storeHooks';
import {useFormSession} from '@/store/useFormSession';
import {tipSchema, toAmountCents} from './tipSchema';

export function useTipForm(customerId: string, tipId?: string) {
  const {recordsStore, recordActions} = useStores();
  const today = useToday();
  const [tip] = useState(() =>
    recordsStore.getState().records.tips.find(({id}) => id === tipId),
  );
  const form = useForm({
    resolver: yupResolver(tipSchema),
    defaultValues: {
      amount: tip ? formatAmount(tip.amountCents) : '',
      date: tip?.date ?? today,
      note: tip?.note ?? '',
    },
  });
  const {status, submitForm, runDelete} = useFormSession(form);

  return {
    control: form.control,
    status,
    saveTip: () =>
      submitForm(({amount, date, note}) =>
        recordActions.saveTip({
          id: tipId ?? createId(),
          customerId,
          date,
          amountCents: toAmountCents(amount),
          note,
        }),
      ),
    deleteTip: tip && (() => runDelete(() => recordActions.deleteTip(tip.id))),
  };
}
