import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

function openDialog(options) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
    });
  });
}

/** Android has no combined picker, so `datetime` asks for the date and then for the time. */
async function pickDate({ mode, ...options }) {
  if (mode !== 'datetime') {
    return openDialog({ ...options, mode });
  }
  const date = await openDialog({ ...options, mode: 'date' });
  return date && openDialog({ mode: 'time', value: date });
}

/** Android's dialog, which opens on mount. iOS uses DateTimePicker.ios.js. */
export function DateTimePicker({ mode, value, minimumDate, maximumDate, onChange, onClose }) {
  const showDialog = useEffectEvent(async () => {
    const date = await pickDate({ mode, value, minimumDate, maximumDate });
    onClose();
    if (date) {
      onChange(date);
    }
  });
  useEffect(() => {
    showDialog();
  }, []);
  return null;
}
