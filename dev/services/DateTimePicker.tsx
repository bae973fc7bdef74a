import {useState} from 'react';
import {useThemeColors} from '@/shared/theme/theme';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import type {DateTimePickerProps} from '@/shared/ui/DateTimeField';
import {Sheet} from '@/shared/ui/Sheet';

/** Limits the year to the four digits of a `LocalDate`. */
const MAXIMUM_DATE = '9999-12-31';

export function DateTimePicker({
  label,
  mode,
  initialValue,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const colors = useThemeColors();
  const [value, setValue] = useState(initialValue);
  const isValid = value !== '' && value >= (minimumDate ?? '');

  return (
    <Sheet label={label} onClose={onCancel}>
      <AppText variant="section">{label}</AppText>
      <input
        type={mode}
        aria-label={label}
        defaultValue={initialValue}
        min={minimumDate}
        max={mode === 'date' ? MAXIMUM_DATE : undefined}
        onChange={event => setValue(event.target.value)}
        style={{
          height: 60,
          padding: '0 16px',
          border: `2px solid ${isValid ? colors.selected : colors.danger}`,
          borderRadius: 16,
          fontSize: 22,
          color: colors.textPrimary,
          background: colors.card,
        }}
      />
      <ButtonRow
        left={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
        right={
          <Button
            label="Done"
            isDisabled={!isValid}
            onPress={() => onConfirm(value)}
          />
        }
      />
    </Sheet>
  );
}
