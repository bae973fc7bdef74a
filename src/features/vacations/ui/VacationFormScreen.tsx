import {useServices} from '@/services/services';
import {addDays, formatDate} from '@/shared/lib/dates';
import type {StackScreenProps} from '@/shared/navigation';
import {AppText} from '@/shared/ui/AppText';
import {Chip, ChipRow} from '@/shared/ui/Chip';
import {DateTimeField} from '@/shared/ui/DateTimeField';
import {FormScreen} from '@/shared/ui/FormScreen';
import {useCustomer} from '@/store/storeHooks';
import {useVacationForm} from '../model/useVacationForm';

const DURATION_PRESETS = [
  {label: '1 day', dayCount: 1},
  {label: '1 week', dayCount: 7},
  {label: '2 weeks', dayCount: 14},
];

export function VacationFormScreen({route}: StackScreenProps<'VacationForm'>) {
  const {customerId} = route.params;
  const {DateTimePicker} = useServices();
  const customer = useCustomer(customerId);
  const {control, status, startDate, endDate, setDuration, saveVacation} =
    useVacationForm(customerId);

  return (
    <FormScreen
      title="Vacation"
      subtitle={customer?.address}
      status={status}
      onSave={saveVacation}>
      <DateTimeField
        control={control}
        name="startDate"
        dependentField="endDate"
        label="First day away"
        mode="date"
        Picker={DateTimePicker}
      />
      <DateTimeField
        control={control}
        name="endDate"
        label="Last day away"
        mode="date"
        Picker={DateTimePicker}
        minimumDate={startDate}
        empty={{text: 'No end date', pickerValue: startDate}}
        footer={
          <ChipRow>
            {DURATION_PRESETS.map(({label, dayCount}) => (
              <Chip
                key={label}
                label={label}
                onPress={() => setDuration(dayCount)}
              />
            ))}
          </ChipRow>
        }
      />
      {(endDate === null || endDate >= startDate) && (
        <AppText color="textSecondary">
          {endDate
            ? `Back on your route from ${formatDate(addDays(endDate, 1), 'weekdayDayMonth')}.`
            : 'Off your route until you switch Vacation off in this customer’s details.'}
        </AppText>
      )}
    </FormScreen>
  );
}
