import CircleCheck from 'lucide-react-native/icons/circle-check';
import {Controller} from 'react-hook-form';
import {
  COMPLAINT_CATEGORIES,
  COMPLAINT_CATEGORY_LABELS,
} from '@/entities/complaint/complaint';
import {useServices} from '@/services/services';
import type {StackScreenProps} from '@/shared/navigation';
import {Chip, ChipRow} from '@/shared/ui/Chip';
import {DateTimeField} from '@/shared/ui/DateTimeField';
import {DeleteButton} from '@/shared/ui/DeleteButton';
import {Field} from '@/shared/ui/Field';
import {FormScreen} from '@/shared/ui/FormScreen';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {TextField} from '@/shared/ui/TextField';
import {useCustomer} from '@/store/storeHooks';
import {useComplaintForm} from '../model/useComplaintForm';

export function ComplaintFormScreen({
  route,
}: StackScreenProps<'ComplaintForm'>) {
  const {customerId, complaintId} = route.params;
  const {DateTimePicker} = useServices();
  const customer = useCustomer(customerId);
  const {control, status, saveComplaint, deleteComplaint} = useComplaintForm(
    customerId,
    complaintId,
  );

  return (
    <FormScreen
      title={complaintId ? 'Edit complaint' : 'New complaint'}
      subtitle={customer?.address}
      status={status}
      onSave={saveComplaint}>
      <Controller
        control={control}
        name="category"
        render={({field, fieldState}) => (
          <Field
            ref={field.ref}
            label="Category"
            error={fieldState.error?.message}>
            <ChipRow>
              {COMPLAINT_CATEGORIES.map(category => (
                <Chip
                  key={category}
                  label={COMPLAINT_CATEGORY_LABELS[category]}
                  isSelected={category === field.value}
                  onPress={() => field.onChange(category)}
                />
              ))}
            </ChipRow>
          </Field>
        )}
      />
      <TextField
        control={control}
        name="text"
        label="What happened"
        multiline
      />
      <DateTimeField
        control={control}
        name="date"
        label="Date"
        mode="date"
        Picker={DateTimePicker}
      />
      <Controller
        control={control}
        name="resolved"
        render={({field}) => (
          <SwitchRow
            icon={CircleCheck}
            label="Resolved"
            description="Sorted out with the customer"
            isOn={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {deleteComplaint && (
        <DeleteButton
          noun="complaint"
          consequence="It is taken out of this customer’s history. This can’t be undone."
          onDelete={deleteComplaint}
        />
      )}
    </FormScreen>
  );
}
