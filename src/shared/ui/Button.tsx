import type {LucideIcon} from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {ColorToken} from '../theme/colors';
import {useThemeColors} from '../theme/theme';
import {COMPACT_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'accent', text: 'onAccent'},
  secondary: {background: 'inset', text: 'textPrimary'},
  danger: {background: 'danger', text: 'card'},
} satisfies Record<string, {background: ColorToken; text: ColorToken}>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const colors = useThemeColors();
  const {background, text} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, {backgroundColor: colors[background]}, style]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && <Icon icon={icon} color={text} strokeWidth={2.5} />}
      <AppText
        variant="button"
        color={text}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: 54,
    borderRadius: 16,
    paddingHorizontal: 12,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
