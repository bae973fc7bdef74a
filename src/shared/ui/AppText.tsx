import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorToken} from '../theme/colors';
import {useThemeColors} from '../theme/theme';
import {TYPOGRAPHY, type TextVariant} from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: AppTextProps) {
  const colors = useThemeColors();
  return (
    <Text
      {...textProps}
      style={[styles.text, TYPOGRAPHY[variant], {color: colors[color]}, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {fontVariant: ['tabular-nums']},
});
