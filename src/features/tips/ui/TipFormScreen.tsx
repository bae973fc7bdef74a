import {useServices} from '@/services/services';
import type {StackScreenProps} from '@/shared/navigation';
import {DateTimeField} from '@/shared/ui/DateTimeField';
import {DeleteButton} from '@/shared/ui/DeleteButton';
import {FormScreen} from '@/shared/ui/FormScreen';
import {TextField} from '@/shared/ui/TextField';
import {useCustomer} from '@/store/storeHooks';
import {useTipForm} from '../model/useTipForm';

export function TipFormScreen({route}: StackScreenProps<'TipForm'>) {
  const {customerId, tipId} = route.params;
  const {DateTimePicker} = useServices();
  const customer = useCustomer(customerId);
  const {control, status, saveTip, deleteTip} = useTipForm(customerId, tipId);

  return (
    <FormScreen
      title={tipId ? 'Edit tip' : 'New tip'}
      subtitle={customer?.address}
      status={status}
      onSave={saveTip}>
      <TextField
        control={control}
        name="amount"
        label="Amount"
        placeholder="0.00"
        inputMode="decimal"
        autoFocus={!tipId}
      />
      <DateTimeField
        control={control}
        name="date"
        label="Date"
        mode="date"
        Picker={DateTimePicker}
      />
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        multiline
      />
      {deleteTip && (
        <DeleteButton
          noun="tip"
          consequence="It is taken off this customer’s total. This can’t be undone."
          onDelete={deleteTip}
        />
      )}
    </FormScreen>
  );
}
