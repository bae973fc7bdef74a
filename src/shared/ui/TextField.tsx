import {useState, type ReactNode, type Ref} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type {TextInput, TextInputProps} from 'react-native';
import {AppTextInput} from './AppTextInput';
import {Field, InputFrame} from './Field';

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  inputRef?: Ref<TextInput>;
  /** Rendered inside the frame, at each side of the input. */
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
}

/** A labeled text input that is bound to a react-hook-form field. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  inputRef,
  leading,
  trailing,
  footer,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: {ref, value, onChange},
    fieldState: {error},
  } = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field ref={ref} label={label} error={error?.message} footer={footer}>
      <InputFrame hasError={Boolean(error)} isFocused={isFocused}>
        {leading}
        <AppTextInput
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          value={value}
          onChangeText={text => {
            onChange(text);
            onChangeText?.(text);
          }}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </InputFrame>
    </Field>
  );
}
