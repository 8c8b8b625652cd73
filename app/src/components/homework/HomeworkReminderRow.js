import { subMinutes } from 'date-fns/subMinutes';
import { useTranslation } from 'react-i18next';
import { buildTargetReminder, fitLeadTime } from '../../domain/reminder';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useReminderActions } from '../../hooks/useReminderActions';
import { useReminders } from '../../hooks/useReminders';
import { IconCircle, ListRow, showErrorToast, Switch } from '../ui';

/** With less than 24 hours left, a new reminder falls back to this lead time. */
const shortLeadMin = 60;

/** Switches the reminder of homework that is still open at `now`. */
export function HomeworkReminderRow({ homework: { id, dueAt }, now }) {
  const { t } = useTranslation('homework');
  const formatDate = useDateFormat();
  const { saveReminder } = useReminderActions();
  const stored = useReminders().data?.items.find((reminder) => reminder.id === id);
  const preferred = stored ?? buildTargetReminder('homework', id);
  const isEnabled = stored?.enabled ?? false;
  const reminder =
    isEnabled || subMinutes(dueAt, preferred.leadMin) > now
      ? preferred
      : fitLeadTime({ ...preferred, leadMin: shortLeadMin }, dueAt, now);
  return (
    <ListRow
      leading={<IconCircle icon="bell-outline" tone="warning" />}
      title={t('remindMe')}
      subtitle={formatDate(subMinutes(dueAt, reminder.leadMin), 'dateTime')}
      trailing={
        <Switch
          label={t('remindMe')}
          value={isEnabled}
          onValueChange={(enabled) => saveReminder({ ...reminder, enabled }).catch(showErrorToast)}
        />
      }
    />
  );
}
