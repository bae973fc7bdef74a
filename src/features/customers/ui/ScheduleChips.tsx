import {View} from 'react-native';
import {formatWeekdays, WEEKDAYS} from '@/shared/lib/weekdays';
import {createThemedStyles} from '@/shared/theme/theme';
import {COMPACT_FONT_SCALE} from '@/shared/theme/typography';
import {AppText} from '@/shared/ui/AppText';

export function ScheduleChips({days}: {days: readonly number[]}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={formatWeekdays(days)}
      style={styles.row}>
      {WEEKDAYS.map(({value, label}) => {
        const isScheduled = days.includes(value);
        return (
          <View
            key={value}
            style={[styles.chip, isScheduled && styles.activeChip]}>
            <AppText
              variant="captionStrong"
              color={isScheduled ? 'onSelected' : 'textSecondary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label.charAt(0)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: 3},
  chip: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.background,
  },
  activeChip: {backgroundColor: colors.selected},
}));
