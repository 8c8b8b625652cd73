import { useTranslation } from 'react-i18next';
import { CatalogueFallback } from '../../components/forms/profile/CatalogueFallback';
import { OnboardingForm } from '../../components/forms/profile/OnboardingForm';
import { IconButton } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useSubjects } from '../../hooks/useSubjects';

/** Shown until the user has a profile. Saving one makes the root navigator open Plan. */
export function OnboardingScreen() {
  const { t } = useTranslation('profile');
  const { signOut } = useAccount();
  const subjectsQuery = useSubjects();
  const headerProps = {
    leading: 'none',
    trailing: <IconButton icon="logout" label={t('signOut')} onPress={signOut} />,
  };

  if (!subjectsQuery.data) {
    return <CatalogueFallback subjectsQuery={subjectsQuery} headerProps={headerProps} />;
  }
  return <OnboardingForm catalogue={subjectsQuery.data} headerProps={headerProps} />;
}
