import {StyleSheet, Text, View} from 'react-native';
import {getMarkerColor} from '@/entities/customer/markerColors';
import type {EntryStatus} from '@/entities/day-log/dayLog';
import {useThemeColors} from '@/shared/theme/theme';

/** Font size as a fraction of the badge size, by digit count. */
const FONT_SIZE_RATIOS = [0.44, 0.44, 0.44, 0.38, 0.31];

interface StopBadgeProps {
  color: string;
  /** Undefined for a customer who is not due. */
  number?: number;
  status?: EntryStatus;
  size: number;
}

/** Filled while pending, hollow when delivered, gray when skipped. */
export function StopBadge({
  color,
  number,
  status = 'pending',
  size,
}: StopBadgeProps) {
  const colors = useThemeColors();
  const label = number?.toString() ?? '';
  const {textColor, ...surface} = {
    pending: {
      backgroundColor: color,
      borderColor: colors.markerOutline,
      borderWidth: 2,
      textColor: getMarkerColor(color).textColor,
    },
    delivered: {
      backgroundColor: colors.card,
      borderColor: color,
      borderWidth: 3,
      textColor: colors.textSecondary,
    },
    skipped: {
      backgroundColor: colors.inset,
      borderColor: colors.controlBorder,
      borderWidth: 2,
      textColor: colors.textSecondary,
    },
  }[status];

  return (
    <View
      style={[
        styles.badge,
        surface,
        {width: size, height: size, borderRadius: size / 2},
      ]}>
      <Text
        allowFontScaling={false}
        style={[
          styles.number,
          status === 'skipped' && styles.skippedNumber,
          {
            color: textColor,
            fontSize: size * (FONT_SIZE_RATIOS[label.length] ?? 0),
          },
        ]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
  number: {fontWeight: '700', includeFontPadding: false},
  skippedNumber: {textDecorationLine: 'line-through'},
});
