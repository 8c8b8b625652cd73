import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { OptionSheet } from './OptionSheet';

/** A field that picks one of `options: [{value, label, description?}]` in a sheet. */
export function SelectField({ label, options, value, onChange, placeholder, error, hint, style }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <FieldButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('choose')}
        icon="chevron-down"
        isOpen={isOpen}
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
