import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useReminderActions } from '../../hooks/useReminderActions';
import { ListCard, ListRow, SectionHeader, showErrorToast, Switch } from '../ui';

/** The ways in which reminders arrive, where the server or the phone offers a choice. */
export function DeliveryCard({ list }) {
  const { t } = useTranslation('reminders');
  const { user } = useAuth();
  const { openExactAlarmSettings } = useServices().notifier;
  const { setReminderMail } = useReminderActions();
  if (!list.isMailAvailable && !openExactAlarmSettings) return null;

  return (
    <>
      <SectionHeader title={t('delivery.title')} />
      <ListCard>
        {list.isMailAvailable && (
          <ListRow
            icon="email-outline"
            title={t('delivery.mail')}
            subtitle={user.email}
            trailing={
              <Switch
                label={t('delivery.mail')}
                value={list.isMailEnabled}
                onValueChange={(enabled) => setReminderMail(enabled).catch(showErrorToast)}
              />
            }
          />
        )}
        {openExactAlarmSettings && (
          <ListRow
            icon="alarm-check"
            title={t('delivery.exactAlarms')}
            subtitle={t('delivery.exactAlarmsHint')}
            onPress={() => openExactAlarmSettings().catch(showErrorToast)}
          />
        )}
      </ListCard>
    </>
  );
}
