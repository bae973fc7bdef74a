import LibraryPicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useIsDarkTheme, useThemeColors} from '@/shared/theme/theme';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import type {DateTimePickerProps} from '@/shared/ui/DateTimeField';
import {Sheet} from '@/shared/ui/Sheet';
import {formatPickerValue, getPickerDates} from './pickerValues';

/** iOS ignores `is24Hour`; only a locale selects the 24-hour wheel. */
const TIME_LOCALE = 'en_GB';

export function IosDateTimePicker(props: DateTimePickerProps) {
  const {label, mode, onConfirm, onCancel} = props;
  const colors = useThemeColors();
  const isDarkTheme = useIsDarkTheme();
  const {value, minimumDate} = getPickerDates(props);
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet label={label} onClose={onCancel}>
      <AppText variant="section" role="heading">
        {label}
      </AppText>
      <LibraryPicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={mode === 'time' ? TIME_LOCALE : undefined}
        value={selectedDate}
        minimumDate={minimumDate}
        accentColor={colors.link}
        themeVariant={isDarkTheme ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <ButtonRow
        left={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
        right={
          <Button
            label="Done"
            onPress={() => onConfirm(formatPickerValue(mode, selectedDate))}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
