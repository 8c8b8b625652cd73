import NativePicker from '@react-native-community/datetimepicker';

const pickerLocales = { en: 'en-GB', zh: 'zh-CN' };

/** The inline wheel, which stays open under its field and reports each change. */
export function DateTimePicker({ mode, value, language, themeName, onChange }) {
  return (
    <NativePicker
      display="spinner"
      mode={mode}
      value={value}
      locale={pickerLocales[language]}
      themeVariant={themeName}
      onValueChange={(event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  );
}
