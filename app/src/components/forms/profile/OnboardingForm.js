import { useTranslation } from 'react-i18next';
import { buildEmptyFormValues } from '../../../domain/profileForm';
import { useProfileForm } from '../../../hooks/useProfileForm';
import { ProfileForm } from './ProfileForm';

export function OnboardingForm({ catalogue, headerProps }) {
  const { t } = useTranslation('profile');
  const profileForm = useProfileForm({
    defaultValues: buildEmptyFormValues(catalogue.defaultExamDate),
  });
  return (
    <ProfileForm
      profileForm={profileForm}
      catalogue={catalogue}
      submitLabel={t('generate')}
      firstHeaderProps={headerProps}
    />
  );
}
