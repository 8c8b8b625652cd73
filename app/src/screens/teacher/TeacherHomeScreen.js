import { useTranslation } from 'react-i18next';
import { TaughtSessions } from '../../components/chat/TaughtSessions';
import { SettingsCard } from '../../components/me/SettingsCard';
import { DeleteAccountRow } from '../../components/me/DeleteAccountRow';
import { SignOutRow } from '../../components/me/SignOutRow';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { LargeTitle, ListCard, Screen, SectionHeader, Text } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useRefreshCourses } from '../../hooks/useRefreshCourses';

/** A teacher's whole app: the classes to answer in, and the account's settings. */
export function TeacherHomeScreen() {
  const { t } = useTranslation('chat');
  const { user } = useAuth();
  const refreshCourses = useRefreshCourses();
  return (
    <Screen onRefresh={refreshCourses}>
      <LargeTitle overline={user.displayName} title={t('teacherHome.title')} />
      <Text color="textMuted">{t('teacherHome.subtitle')}</Text>
      <OfflineBanner />
      <TaughtSessions />
      <SectionHeader title={t('teacherHome.settings')} />
      <SettingsCard />
      <ListCard>
        <SignOutRow />
        <DeleteAccountRow />
      </ListCard>
    </Screen>
  );
}
