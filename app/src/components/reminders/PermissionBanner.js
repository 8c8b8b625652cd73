import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Banner, showErrorToast } from '../ui';

/** Shown while the app may not post notifications. */
export function PermissionBanner() {
  const { t } = useTranslation('reminders');
  const { notifier } = useServices();
  const { permission } = useNotificationPermission();
  if (permission !== 'denied') return null;
  return (
    <Banner
      icon="bell-off-outline"
      message={t('permission.denied')}
      action={{
        label: t('permission.settings'),
        onPress: () => notifier.openSettings().catch(showErrorToast),
      }}
    />
  );
}
