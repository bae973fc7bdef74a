import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import type {ColorToken} from '../theme/colors';
import {Icon} from './Icon';
import {MIN_TOUCH_SIZE, Touchable} from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
