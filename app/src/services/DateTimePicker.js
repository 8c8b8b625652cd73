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
async function pickDate({ mode, value }) {
  const date = await openDialog({ mode: 'date', value });
  return date && mode === 'datetime' ? openDialog({ mode: 'time', value: date }) : date;
}

/** Android's dialog, which opens on mount. iOS uses DateTimePicker.ios.js. */
export function DateTimePicker({ mode, value, onChange, onClose }) {
  const showDialog = useEffectEvent(async () => {
    const date = await pickDate({ mode, value });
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
