import { useTranslation } from 'react-i18next';
import { useReminderActions } from '../../hooks/useReminderActions';
import { useReminderLabels } from '../../hooks/useReminderLabels';
import { IconCircle, ListRow, showErrorToast, Switch } from '../ui';

const appearancesByType = {
  live: { icon: 'access-point', tone: 'danger' },
  homework: { icon: 'clipboard-edit-outline', tone: 'warning' },
  custom: { icon: 'alarm', tone: 'primary' },
};

/** A reminder whose time has passed has no switch; editing it sets a new time. */
export function ReminderRow({ resolved, now, onPress }) {
  const { t } = useTranslation('reminders');
  const { getSchedule } = useReminderLabels();
  const { saveReminder } = useReminderActions();
  const { reminder, target, nextFireAt } = resolved;
  const title = target?.title ?? reminder.title;
  const appearance = appearancesByType[reminder.type];

  return (
    <ListRow
      leading={
        <IconCircle icon={appearance.icon} tone={nextFireAt ? appearance.tone : 'neutral'} />
      }
      title={title}
      subtitle={getSchedule(resolved, now)}
      onPress={onPress}
      trailing={
        nextFireAt && (
          <Switch
            label={t('remindMe', { title })}
            value={reminder.enabled}
            onValueChange={(enabled) =>
              saveReminder({ ...reminder, enabled }).catch(showErrorToast)
            }
          />
        )
      }
    />
  );
}
