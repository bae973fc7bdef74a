import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useThemeColors} from '../theme/theme';
import {TYPOGRAPHY} from '../theme/typography';

export function AppTextInput({
  style,
  ...inputProps
}: TextInputProps & {ref?: Ref<TextInput>}) {
  const colors = useThemeColors();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      {...inputProps}
      style={[
        styles.input,
        inputProps.multiline && styles.multilineInput,
        {color: colors.textPrimary},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: 10,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multilineInput: {
    minHeight: 96,
    maxHeight: 140,
    paddingTop: 14,
    textAlignVertical: 'top',
  },
});
