import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countDays, toCalendarDate } from '../../../domain/calendarDate';
import { Banner, DateTimeField } from '../../ui';
import { HoursStepper } from './HoursStepper';

/** Step 3: the exam date and the hours per day. */
export function TimeStep({ today }) {
  const { t } = useTranslation('profile');
  const examDate = useController({ name: 'examDate' });
  const hours = useController({ name: 'hoursPerDay' });
  const { error } = examDate.fieldState;
  const dayCount = countDays(today, examDate.field.value);
  const hasStudyDays = dayCount > 0 && !error;

  return (
    <>
      <DateTimeField
        label={t('time.examDate')}
        value={parseISO(examDate.field.value)}
        error={error && t(`errors.${error.message}`)}
        hint={hasStudyDays && t('time.daysLeft', { count: dayCount })}
        onChange={(date) => examDate.field.onChange(toCalendarDate(date))}
      />
      <HoursStepper value={hours.field.value} onChange={hours.field.onChange} />
      {hasStudyDays && (
        <Banner
          tone="primary"
          icon="lightbulb-on-outline"
          message={t('time.totalHours', { count: dayCount * hours.field.value })}
        />
      )}
    </>
  );
}
