import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemeColors} from '../theme/theme';
import {COMPACT_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {TONES, type Tone} from './tones';

interface TagProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  isSmall?: boolean;
}

export function Tag({label, icon, tone = 'neutral', isSmall}: TagProps) {
  const colors = useThemeColors();
  const {background, text} = TONES[tone];
  return (
    <View
      style={[
        styles.tag,
        isSmall && styles.smallTag,
        {backgroundColor: colors[background]},
      ]}>
      {icon && <Icon icon={icon} color={text} size={isSmall ? 12 : 16} />}
      <AppText
        variant={isSmall ? 'caption' : 'label'}
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

interface TagRowProps {
  /** Truncates the tags instead of wrapping them. */
  isSingleLine?: boolean;
  children: ReactNode;
}

export function TagRow({isSingleLine, children}: TagRowProps) {
  return (
    <View style={[styles.row, !isSingleLine && styles.wrappingRow]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 28,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    borderRadius: 999,
  },
  smallTag: {minHeight: 22, gap: 4, paddingHorizontal: 8},
  label: {flexShrink: 1},
  row: {flexDirection: 'row', gap: 6},
  wrappingRow: {flexWrap: 'wrap'},
});
