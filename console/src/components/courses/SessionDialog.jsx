import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { updateSession } from '../../api/courseApi';
import { useCourseChange } from '../../hooks/useCourses';
import { useFeedback } from '../../hooks/useFeedback';
import { DateTimeField } from '../forms/DateTimeField';
import { TitleField } from '../forms/TitleField';
import { FormDialog } from '../ui';
import styles from './courses.module.css';
import { DurationField } from './DurationField';

/** Renames a session, and reschedules one that has not started. */
export function SessionDialog({ session, onClose }) {
  const { t } = useTranslation('courses');
  const change = useCourseChange();
  const { showSuccess } = useFeedback();
  const isScheduled = session.state === 'scheduled';
  const initialValues = {
    title: session.title,
    startAt: dayjs(session.startAt),
    durationMin: session.durationMin,
  };

  async function saveSession(values) {
    await change(updateSession, session.id, { ...initialValues, ...values });
    showSuccess(t('saved'));
  }

  return (
    <FormDialog
      title={t(isScheduled ? 'sessions.reschedule' : 'sessions.rename')}
      description={isScheduled && t('sessions.rescheduleHint')}
      initialValues={initialValues}
      onSubmit={saveSession}
      onClose={onClose}
    >
      <TitleField />
      {isScheduled && (
        <div className={styles.fieldRow}>
          <DateTimeField name="startAt" label={t('sessions.start')} />
          <DurationField />
        </div>
      )}
    </FormDialog>
  );
}
