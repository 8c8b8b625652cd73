import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext';
import { displayNameSchema, maxDisplayNameLength } from '../../domain/displayName';
import { useAccount } from '../../hooks/useAccount';
import { getErrorMessage } from '../../locales/errorMessages';
import { FormSheet } from '../forms/FormSheet';
import { Button, TextField } from '../ui';

export function NameSheet({ onClose }) {
  const { t } = useTranslation('me');
  const { displayName } = useAuth().user;
  const { updateAccount } = useAccount();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { displayName },
    resolver: zodResolver(displayNameSchema),
  });
  const { field, fieldState } = useController({ control, name: 'displayName' });
  const validationMessage =
    fieldState.error && t(`name.${fieldState.error.message}`, { maxLength: maxDisplayNameLength });

  const saveName = handleSubmit(async (changes) => {
    try {
      await updateAccount(changes);
      onClose();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <FormSheet
      title={t('name.sheetTitle')}
      hasEdits={formState.isDirty}
      discardMessage={t('name.discardMessage')}
      onClose={onClose}
      footer={<Button label={t('save')} loading={formState.isSubmitting} onPress={saveName} />}
    >
      <TextField
        label={t('name.title')}
        hint={t('name.hint')}
        error={validationMessage ?? formState.errors.root?.message}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={saveName}
        autoFocus
        autoComplete="name"
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
