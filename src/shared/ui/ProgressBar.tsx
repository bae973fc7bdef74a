import {StyleSheet, View} from 'react-native';
import type {ColorToken} from '../theme/colors';
import {useThemeColors} from '../theme/theme';

interface ProgressBarProps {
  value: number;
  total: number;
  color: ColorToken;
  trackColor: ColorToken;
}

/** Decorative: the adjacent text states the same counts. */
export function ProgressBar({
  value,
  total,
  color,
  trackColor,
}: ProgressBarProps) {
  const colors = useThemeColors();
  const percentage = total === 0 ? 0 : (100 * value) / total;
  return (
    <View style={[styles.bar, {backgroundColor: colors[trackColor]}]}>
      <View
        style={[
          styles.bar,
          {width: `${percentage}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 7, borderRadius: 4},
});
