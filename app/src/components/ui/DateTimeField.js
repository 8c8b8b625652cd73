import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTheme } from '../../styles';
import { Field } from './Field';
import { FieldButton } from './FieldButton';

const modes = {
  date: { icon: 'calendar-month-outline', pattern: 'fullDate' },
  datetime: { icon: 'clock-outline', pattern: 'dateTime' },
};

/** A field over the platform's picker. `value` is a Date; `mode` is date or datetime. */
export function DateTimeField({ label, value, onChange, mode = 'date', error, hint, style }) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useServices();
  const theme = useTheme();
  const formatDate = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <FieldButton
        label={label}
        valueText={value ? formatDate(value, modes[mode].pattern) : undefined}
        placeholder={t('choose')}
        icon={modes[mode].icon}
        isOpen={isOpen}
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          label={label}
          mode={mode}
          value={value ?? new Date()}
          language={i18n.language}
          themeName={theme.name}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
