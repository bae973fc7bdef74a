import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {createThemedStyles} from '../theme/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface SwitchRowProps {
  icon: LucideIcon;
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target. */
export function SwitchRow({
  icon,
  label,
  description,
  isOn,
  onChange,
}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}>
      <Icon icon={icon} />
      <View style={styles.texts}>
        <AppText variant="rowTitle">{label}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 16,
    backgroundColor: colors.inset,
  },
  texts: {flex: 1},
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.success},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.onHeader,
  },
}));
