import type {LucideIcon} from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {createThemedStyles, getFloatingShadow} from '../theme/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export const MAP_CONTROL_SIZE = 48;

interface MapButtonProps {
  label: string;
  icon: LucideIcon;
  role: 'button' | 'switch';
  isOn: boolean;
  onPress: () => void;
}

export function MapButton({label, icon, role, isOn, onPress}: MapButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'switch' ? isOn : undefined}
      onPress={onPress}
      style={[styles.surface, styles.button, isOn && styles.activeSurface]}>
      <Icon icon={icon} color={isOn ? 'onSelected' : 'textPrimary'} />
    </Touchable>
  );
}

export function ZoomButtons({onZoom}: {onZoom: (zoomDelta: number) => void}) {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      <Touchable
        aria-label="Zoom in"
        onPress={() => onZoom(1)}
        style={styles.button}>
        <Icon icon={Plus} />
      </Touchable>
      <Touchable
        aria-label="Zoom out"
        onPress={() => onZoom(-1)}
        style={styles.button}>
        <Icon icon={Minus} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  surface: {
    ...getFloatingShadow(colors),
    width: MAP_CONTROL_SIZE,
    alignItems: 'center',
    borderRadius: MAP_CONTROL_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.mapControlBorder,
    backgroundColor: colors.card,
  },
  activeSurface: {
    borderColor: colors.selected,
    backgroundColor: colors.selected,
  },
  button: {
    width: MAP_CONTROL_SIZE,
    height: MAP_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
