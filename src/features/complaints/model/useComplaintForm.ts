import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import type {InferType} from 'yup';
import {createId} from '@/shared/lib/records';
import {useStores, useToday} from '@/store/storeHooks';
import {useFormSession} from '@/store/useFormSession';
import {complaintSchema} from './complaintSchema';

export function useComplaintForm(customerId: string, complaintId?: string) {
  const {recordsStore, recordActions} = useStores();
  const today = useToday();
  const [complaint] = useState(() =>
    recordsStore
      .getState()
      .records.complaints.find(({id}) => id === complaintId),
  );
  const form = useForm<InferType<typeof complaintSchema>>({
    resolver: yupResolver(complaintSchema),
    defaultValues: {
      category: complaint?.category,
      text: complaint?.text ?? '',
      date: complaint?.date ?? today,
      resolved: complaint?.resolved ?? false,
    },
  });
  const {status, submitForm, runDelete} = useFormSession(form);

  return {
    control: form.control,
    status,
    saveComplaint: () =>
      submitForm(values =>
        recordActions.saveComplaint({
          id: complaintId ?? createId(),
          customerId,
          ...values,
        }),
      ),
    deleteComplaint:
      complaint &&
      (() => runDelete(() => recordActions.deleteComplaint(complaint.id))),
  };
}
