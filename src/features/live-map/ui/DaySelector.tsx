import {View} from 'react-native';
import {getWeekday} from '@/shared/lib/dates';
import {WEEKDAYS} from '@/shared/lib/weekdays';
import {createThemedStyles, getFloatingShadow} from '@/shared/theme/theme';
import {COMPACT_FONT_SCALE} from '@/shared/theme/typography';
import {AppText} from '@/shared/ui/AppText';
import {MIN_TOUCH_SIZE, Touchable} from '@/shared/ui/Touchable';
import {useSetting, useToday} from '@/store/storeHooks';
import {useDaySelection} from '@/store/useDaySelection';

export function DaySelector() {
  const styles = useStyles();
  const selectedWeekday = useSetting('lastDayFilter');
  const currentWeekday = getWeekday(useToday());
  const {selectWeekday} = useDaySelection();

  return (
    <View role="radiogroup" aria-label="Delivery day" style={styles.selector}>
      {WEEKDAYS.map(({value, label}) => {
        const isSelected = value === selectedWeekday;
        const isToday = value === currentWeekday;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            accessibilityHint={isToday ? 'Today' : undefined}
            onPress={() => selectWeekday(value)}
            style={[styles.day, isSelected && styles.selectedDay]}>
            <AppText
              variant="labelStrong"
              color={isSelected ? 'onAccent' : 'onOverlay'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label}
            </AppText>
            {isToday && (
              <View
                style={[styles.todayDot, isSelected && styles.selectedDot]}
              />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  selector: {
    ...getFloatingShadow(colors),
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAYS.length * MIN_TOUCH_SIZE + 8,
    flexDirection: 'row',
    padding: 3,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.overlayBorder,
    backgroundColor: colors.overlay,
  },
  day: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  selectedDay: {backgroundColor: colors.accent},
  todayDot: {
    position: 'absolute',
    bottom: 5,
    width: 5,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
  selectedDot: {backgroundColor: colors.onAccent},
}));
