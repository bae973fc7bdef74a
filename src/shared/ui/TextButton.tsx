import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import type {ColorToken} from '../theme/colors';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {MIN_TOUCH_SIZE, Touchable} from './Touchable';

interface TextButtonProps {
  label: string;
  /** Replaces `label` for screen readers; must contain `label`. */
  accessibleName?: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorToken;
}

export function TextButton({
  label,
  accessibleName = label,
  onPress,
  icon,
  color = 'link',
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={onPress}
      style={styles.button}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
