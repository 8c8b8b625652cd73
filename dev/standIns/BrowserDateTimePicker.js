import { radii, typography, useTheme } from '@ashore/app/src/styles';
import { format, isValid, parse } from 'date-fns';

const inputs = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** Stands in for the native picker with the browser's own input, shown under the field. */
export function BrowserDateTimePicker({ label, mode, value, themeName, onChange }) {
  const { colors } = useTheme();
  const { type, pattern } = inputs[mode];

  function handleChange(event) {
    const date = parse(event.target.value, pattern, value);
    if (isValid(date)) {
      onChange(date);
    }
  }

  return (
    <input
      type={type}
      aria-label={label}
      defaultValue={format(value, pattern)}
      onChange={handleChange}
      style={{
        padding: 14,
        border: 'none',
        borderRadius: radii.control,
        fontFamily: typography.input.fontFamily,
        fontSize: typography.input.fontSize,
        color: colors.text,
        backgroundColor: colors.track,
        colorScheme: themeName,
      }}
    />
  );
}
