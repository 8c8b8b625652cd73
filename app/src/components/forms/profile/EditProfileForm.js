import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toFormValues } from '../../../domain/profileForm';
import { useProfileForm } from '../../../hooks/useProfileForm';
import { showToast } from '../../ui';
import { DiscardDialog } from '../DiscardDialog';
import { ProfileForm } from './ProfileForm';

/** Edits `profile` and closes its screen once saved. Leaving with unsaved changes asks first. */
export function EditProfileForm({ profile, catalogue }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);
  const profileForm = useProfileForm({
    defaultValues: toFormValues(profile, catalogue.items),
    onSaved() {
      showToast({ message: t('plan:regenerate.done') });
      setIsSaved(true);
    },
  });

  const hasUnsavedChanges = profileForm.form.formState.isDirty && !isSaved;
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  // An effect, so that the screen closes only after the render that disables usePreventRemove.
  useEffect(() => {
    if (isSaved) navigation.pop();
  }, [isSaved, navigation]);

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <>
      <ProfileForm profileForm={profileForm} catalogue={catalogue} submitLabel={t('save')} />
      <DiscardDialog
        visible={blockedAction !== null}
        message={t('discard.message')}
        onDiscard={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    </>
  );
}
