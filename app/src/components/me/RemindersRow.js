import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { listOwnReminders } from '../../domain/reminder';
import { useNow } from '../../hooks/useNow';
import { useReminders } from '../../hooks/useReminders';
import { useReminderSources } from '../../hooks/useReminderSources';
import { ListRow } from '../ui';

export function RemindersRow() {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const list = useReminders().data;
  const { targetsByType } = useReminderSources();
  const now = useNow();
  const reminderCount = list ? listOwnReminders(list, targetsByType, now).length : 0;
  return (
    <ListRow
      icon="bell-outline"
      title={t('title')}
      value={reminderCount > 0 ? String(reminderCount) : undefined}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
