import { useTranslation } from 'react-i18next';
import { DeleteAccountRow } from '../../components/me/DeleteAccountRow';
import { DownloadsRow } from '../../components/me/DownloadsRow';
import { NameRow } from '../../components/me/NameRow';
import { ProfileHeader } from '../../components/me/ProfileHeader';
import { ProgressCard } from '../../components/me/ProgressCard';
import { PurchasesRow } from '../../components/me/PurchasesRow';
import { RemindersRow } from '../../components/me/RemindersRow';
import { RestorePurchasesRow } from '../../components/me/RestorePurchasesRow';
import { SettingsCard } from '../../components/me/SettingsCard';
import { SignOutRow } from '../../components/me/SignOutRow';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { ListCard, ListRow, Screen } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useRefresh } from '../../hooks/useRefresh';

export function MeScreen() {
  const { t } = useTranslation('me');
  const { user } = useAuth();
  const refresh = useRefresh();
  return (
    <Screen onRefresh={refresh}>
      <OfflineBanner />
      <ProfileHeader />
      <ProgressCard />
      <ListCard>
        <RemindersRow />
        <DownloadsRow />
        <PurchasesRow />
        <RestorePurchasesRow />
      </ListCard>
      <SettingsCard />
      <ListCard>
        <NameRow />
        <ListRow icon="email-outline" title={t('email')} value={user.email} valueLineCount={1} />
        <SignOutRow />
        <DeleteAccountRow />
      </ListCard>
    </Screen>
  );
}
