import { useTranslation } from 'react-i18next';
import { getDisplayState } from '../../domain/homework';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNow } from '../../hooks/useNow';
import { Banner, IconCircle, ListCard, ListRow } from '../ui';
import { HomeworkReminderRow } from './HomeworkReminderRow';

/** The due date, size and reminder of homework that is not submitted. */
export function HomeworkBriefing({ homework }) {
  const { t } = useTranslation('homework');
  const formatDate = useDateFormat();
  const now = useNow();
  const isOverdue = getDisplayState(homework, now) === 'overdue';
  return (
    <>
      {isOverdue && <Banner icon="clock-alert-outline" message={t('overdueNotice')} />}
      <ListCard>
        <ListRow
          leading={<IconCircle icon="calendar-clock-outline" />}
          title={t('due', { time: formatDate(homework.dueAt, 'dateTime') })}
          subtitle={t('submitOnce')}
        />
        <ListRow
          leading={<IconCircle icon="format-list-numbered" tone="success" />}
          title={t('questionCount', { count: homework.questionCount })}
          subtitle={t('question:marks', { count: homework.totalPoints })}
        />
        {!isOverdue && <HomeworkReminderRow homework={homework} now={now} />}
      </ListCard>
    </>
  );
}
