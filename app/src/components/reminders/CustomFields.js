import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { maxTitleLength } from '../../domain/reminderForm';
import { ChipGroup } from '../forms/ChipGroup';
import { DateTimeField, TextField } from '../ui';

const repeats = ['none', 'daily', 'weekly'];

/** The fields of a custom reminder. */
export function CustomFields({ control }) {
  const { t } = useTranslation('reminders');
  const title = useController({ control, name: 'title' });
  const fireAt = useController({ control, name: 'fireAt' });
  const repeat = useController({ control, name: 'repeat' });
  const getError = ({ fieldState: { error } }) =>
    error && t(`form.errors.${error.message}`, { maxLength: maxTitleLength });

  return (
    <>
      <TextField
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        error={getError(title)}
        value={title.field.value}
        onChangeText={title.field.onChange}
        enterKeyHint="done"
      />
      <DateTimeField
        mode="datetime"
        label={t('form.time')}
        error={getError(fireAt)}
        value={fireAt.field.value}
        onChange={fireAt.field.onChange}
      />
      <ChipGroup
        label={t('form.repeat')}
        options={repeats.map((value) => ({ value, label: t(`repeat.${value}`) }))}
        value={repeat.field.value}
        onChange={repeat.field.onChange}
      />
    </>
  );
}
