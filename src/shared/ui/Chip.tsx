import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, getFloatingShadow} from '../theme/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {MIN_TOUCH_SIZE, Touchable} from './Touchable';

interface ChipProps {
  label: string;
  /** Replaces `label` for screen readers; must contain `label`. */
  accessibleName?: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
  /** For a chip over the map. */
  isRaised?: boolean;
}

export function Chip({
  label,
  accessibleName = label,
  onPress,
  icon,
  isSelected,
  isRaised,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onSelected' : 'textPrimary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchArea}>
      <View
        style={[
          styles.chip,
          isSelected && styles.selectedChip,
          isRaised && styles.raisedChip,
        ]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipRow({children}: {children: ReactNode}) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 4,
  },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
    borderRadius: 999,
    backgroundColor: colors.inset,
  },
  selectedChip: {backgroundColor: colors.selected},
  raisedChip: {
    ...getFloatingShadow(colors),
    borderWidth: 1,
    borderColor: colors.mapControlBorder,
    backgroundColor: colors.card,
  },
  label: {flexShrink: 1},
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
}));
