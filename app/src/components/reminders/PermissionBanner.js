import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Banner, showErrorToast } from '../ui';

/** Shown while the app may not post notifications. */
export function PermissionBanner() {
  const { t } = useTranslation('reminders');
  const { notifier } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (!permission || permission === 'granted') return null;
  // Before the first request, iOS's settings have no switch for the app's notifications.
  const action =
    permission === 'undetermined'
      ? { label: t('permission.request'), onPress: requestPermission }
      : {
          label: t('permission.settings'),
          onPress: () => notifier.openSettings().catch(showErrorToast),
        };
  return <Banner icon="bell-off-outline" message={t('permission.denied')} action={action} />;
}
