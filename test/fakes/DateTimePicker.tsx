import {TextInput} from 'react-native';
import type {DateTimePickerProps} from '@/shared/ui/DateTimeField';

/** Confirms whatever is typed into it. */
export function FakeDateTimePicker({
  label,
  initialValue,
  onConfirm,
}: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={`${label} picker`}
      defaultValue={initialValue}
      onChangeText={onConfirm}
    />
  );
}
