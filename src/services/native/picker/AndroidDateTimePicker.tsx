import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import type {DateTimePickerProps} from '@/shared/ui/DateTimeField';
import {formatPickerValue, getPickerDates} from './pickerValues';

/** Uses the imperative API: the library's component reopens on each render. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const {mode, onConfirm, onCancel} = props;
  const [dates] = useState(() => getPickerDates(props));

  const reportResult = useEffectEvent((date: Date | null) => {
    if (date) {
      onConfirm(formatPickerValue(mode, date));
    } else {
      onCancel();
    }
  });

  useEffect(() => {
    let isOpen = true;

    function handleClose(date: Date | null) {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    }

    DateTimePickerAndroid.open({
      ...dates,
      mode,
      is24Hour: true,
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        // Rejects only when the activity, and so the dialog, is already gone.
        DateTimePickerAndroid.dismiss(mode).catch(() => false);
      }
    };
  }, [dates, mode]);

  return null;
}
