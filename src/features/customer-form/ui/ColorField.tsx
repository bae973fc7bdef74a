import Check from 'lucide-react-native/icons/check';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {MARKER_COLORS} from '@/entities/customer/markerColors';
import {Field} from '@/shared/ui/Field';
import {MIN_TOUCH_SIZE, Touchable} from '@/shared/ui/Touchable';
import type {CustomerFormControl} from '../model/customerSchema';

/** Two groups, so that a narrow screen wraps into two even rows. */
const COLOR_GROUPS = [MARKER_COLORS.slice(0, 4), MARKER_COLORS.slice(4)];

export function ColorField({control}: {control: CustomerFormControl}) {
  const {field} = useController({control, name: 'color'});
  return (
    <Field label="Marker colour">
      <View role="radiogroup" aria-label="Marker colour" style={styles.groups}>
        {COLOR_GROUPS.map((group, index) => (
          <View key={index} style={styles.group}>
            {group.map(({name, value, textColor}) => {
              const isSelected = value === field.value;
              return (
                <Touchable
                  key={value}
                  role="radio"
                  aria-label={name}
                  aria-checked={isSelected}
                  onPress={() => field.onChange(value)}
                  style={[styles.ring, isSelected && {borderColor: value}]}>
                  <View
                    aria-hidden
                    style={[styles.swatch, {backgroundColor: value}]}>
                    {isSelected && (
                      <Check color={textColor} size={20} strokeWidth={3} />
                    )}
                  </View>
                </Touchable>
              );
            })}
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  groups: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 4},
  group: {flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around'},
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
