import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {WEEKDAYS} from '@/shared/lib/weekdays';
import {createThemedStyles} from '@/shared/theme/theme';
import {COMPACT_FONT_SCALE} from '@/shared/theme/typography';
import {AppText} from '@/shared/ui/AppText';
import {Chip, ChipRow} from '@/shared/ui/Chip';
import {Field} from '@/shared/ui/Field';
import {MIN_TOUCH_SIZE, Touchable} from '@/shared/ui/Touchable';
import type {CustomerFormControl} from '../model/customerSchema';

const DAY_PRESETS = [
  {label: 'Every day', days: [0, 1, 2, 3, 4, 5, 6]},
  {label: 'Mon–Fri', days: [1, 2, 3, 4, 5]},
  {label: 'Weekend', days: [0, 6]},
];

export function DaysField({control}: {control: CustomerFormControl}) {
  const styles = useStyles();
  const {
    field: {ref, value: days, onChange: setDays},
    fieldState: {error},
  } = useController({control, name: 'days'});

  return (
    <Field
      ref={ref}
      label="Delivery days"
      error={error?.message}
      footer={
        <ChipRow>
          {DAY_PRESETS.map(preset => (
            <Chip
              key={preset.label}
              label={preset.label}
              onPress={() => setDays(preset.days)}
            />
          ))}
        </ChipRow>
      }>
      <View style={styles.row}>
        {WEEKDAYS.map(({value, label}) => {
          const isChecked = days.includes(value);
          return (
            <Touchable
              key={value}
              role="checkbox"
              aria-label={label}
              aria-checked={isChecked}
              onPress={() =>
                setDays(
                  isChecked
                    ? days.filter(day => day !== value)
                    : [...days, value].sort(),
                )
              }
              style={styles.touchArea}>
              <View style={[styles.day, isChecked && styles.checkedDay]}>
                <AppText
                  variant={isChecked ? 'labelStrong' : 'label'}
                  color={isChecked ? 'onSelected' : 'textPrimary'}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                  {label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAYS.length * MIN_TOUCH_SIZE,
    flexDirection: 'row',
  },
  touchArea: {flex: 1, aspectRatio: 1, padding: 2},
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checkedDay: {borderColor: colors.selected, backgroundColor: colors.selected},
}));
