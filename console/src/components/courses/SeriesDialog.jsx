import { DatePicker, Form, Input, TimePicker } from 'antd';
import { useTranslation } from 'react-i18next';
import { createSessionSeries } from '../../api/courseApi';
import { localTimeZone } from '../../domain/timeZone';
import { useCourseChange } from '../../hooks/useCourses';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useFeedback } from '../../hooks/useFeedback';
import { maxTitleLength } from '../forms/TitleField';
import { FormDialog } from '../ui';
import styles from './courses.module.css';
import { DurationField } from './DurationField';

const maxSessionCount = 60;

function parseTitles(text = '') {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

function SeriesPreview() {
  const { t } = useTranslation('courses');
  const formatDate = useDateFormat();
  const count = parseTitles(Form.useWatch('titles')).length;
  const firstDate = Form.useWatch('firstDate');
  if (count === 0 || !firstDate) return t('series.titlesHint');
  return t('series.preview', {
    count,
    weekday: formatDate(firstDate.toDate(), 'weekday'),
    lastDate: formatDate(firstDate.add(count - 1, 'week').toDate(), 'fullDate'),
  });
}

/** Adds one session for each line of titles, a week apart. */
export function SeriesDialog({ courseId, onClose }) {
  const { t } = useTranslation('courses');
  const change = useCourseChange();
  const { showSuccess } = useFeedback();

  async function validateTitles(_rule, text) {
    const titles = parseTitles(text);
    if (titles.length > maxSessionCount || titles.some(({ length }) => length > maxTitleLength)) {
      throw new Error(t('series.titlesLimit', { maxSessionCount, maxTitleLength }));
    }
  }

  async function saveSeries(values) {
    const titles = parseTitles(values.titles);
    await change(createSessionSeries, courseId, {
      titles,
      firstDate: values.firstDate.format('YYYY-MM-DD'),
      time: values.time.format('HH:mm'),
      timeZone: localTimeZone,
      durationMin: values.durationMin,
    });
    showSuccess(t('series.done', { count: titles.length }));
  }

  return (
    <FormDialog
      width={560}
      title={t('series.title')}
      description={t('sessions.timeZone', { timeZone: localTimeZone })}
      submitLabel={t('series.submit')}
      initialValues={{ durationMin: 90 }}
      onSubmit={saveSeries}
      onClose={onClose}
    >
      <Form.Item
        name="titles"
        label={t('series.titles')}
        extra={<SeriesPreview />}
        rules={[{ required: true, whitespace: true }, { validator: validateTitles }]}
      >
        <Input.TextArea autoFocus autoSize={{ minRows: 5, maxRows: 12 }} />
      </Form.Item>
      <div className={styles.fieldRow}>
        <Form.Item name="firstDate" label={t('series.firstDate')} rules={[{ required: true }]}>
          <DatePicker format="YYYY-MM-DD" />
        </Form.Item>
        <Form.Item name="time" label={t('series.time')} rules={[{ required: true }]}>
          <TimePicker format="HH:mm" needConfirm={false} showNow={false} />
        </Form.Item>
        <DurationField />
      </div>
    </FormDialog>
  );
}
