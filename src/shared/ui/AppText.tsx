import {createContext, use, type ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorToken} from '../theme/colors';
import {useThemeColors} from '../theme/theme';
import {
  COMPACT_FONT_SCALE,
  TYPOGRAPHY,
  type TextVariant,
} from '../theme/typography';

/** Larger type needs less magnification, as in the platforms' own styles. */
const MAX_FULLY_SCALED_FONT_SIZE = 18;

const CompactTextContext = createContext(false);

/** Limits the scaling of the text inside it, where the space cannot grow. */
export function CompactText({children}: {children: ReactNode}) {
  return <CompactTextContext value>{children}</CompactTextContext>;
}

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
  const typeStyle = TYPOGRAPHY[variant];
  const isCompact =
    use(CompactTextContext) || typeStyle.fontSize > MAX_FULLY_SCALED_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : undefined}
      {...textProps}
      style={[styles.text, typeStyle, {color: colors[color]}, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {fontVariant: ['tabular-nums']},
});
