import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import {useState, type ComponentType, type ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {Keyboard, StyleSheet} from 'react-native';
import {formatDate, type LocalDate} from '../lib/dates';
import {AppText} from './AppText';
import {Field, InputFrame} from './Field';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

/** The picker is open while mounted, and ends with exactly one callback. */
export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD for mode "date", HH:mm for mode "time". */
  initialValue: string;
  minimumDate?: LocalDate;
  /** Receives a value in the format of `initialValue`. */
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

interface DateTimeFieldProps<Values extends FieldValues> extends Pick<
  DateTimePickerProps,
  'label' | 'mode' | 'minimumDate'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | null>;
  Picker: ComponentType<DateTimePickerProps>;
  /** Makes the field optional: its text and picker value while it is null. */
  empty?: {text: string; pickerValue: string};
  /** A field that is validated again when this one changes. */
  dependentField?: FieldPath<Values>;
  footer?: ReactNode;
}

/** A date or time that is bound to a react-hook-form field. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  Picker,
  mode,
  minimumDate,
  empty,
  dependentField,
  footer,
}: DateTimeFieldProps<Values>) {
  const {
    field: {ref, value: fieldValue, onChange},
    fieldState: {error},
  } = useController({control, name, rules: {deps: dependentField}});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const value: string | null = fieldValue;
  const initialValue = value ?? empty?.pickerValue;
  const valueText =
    value && mode === 'date' ? formatDate(value, 'fullShort') : value;
  const text = valueText ?? empty?.text;

  return (
    <Field ref={ref} label={label} error={error?.message} footer={footer}>
      <InputFrame hasError={Boolean(error)}>
        <Touchable
          aria-label={`${label}: ${text}`}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
          style={styles.button}>
          <Icon
            icon={mode === 'date' ? Calendar : Clock}
            color="textSecondary"
            size={20}
          />
          <AppText
            color={value ? 'textPrimary' : 'textSecondary'}
            style={styles.text}>
            {text}
          </AppText>
        </Touchable>
        {empty && value && (
          <IconButton
            label={`Clear ${label.toLowerCase()}`}
            icon={X}
            color="textSecondary"
            onPress={() => onChange(null)}
          />
        )}
      </InputFrame>
      {isPickerOpen && initialValue && (
        <Picker
          label={label}
          mode={mode}
          initialValue={initialValue}
          minimumDate={minimumDate}
          onConfirm={selectedValue => {
            setIsPickerOpen(false);
            onChange(selectedValue);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
  },
  text: {flexShrink: 1},
});
