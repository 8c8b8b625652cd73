import { Form, Select } from 'antd';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { createHomework } from '../../api/homeworkApi';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useFeedback } from '../../hooks/useFeedback';
import { useHomeworkChange } from '../../hooks/useHomework';
import { DateTimeField } from '../forms/DateTimeField';
import { TitleField } from '../forms/TitleField';
import { FormDialog } from '../ui';
import styles from './homework.module.css';
import { QuestionListInput } from './QuestionListInput';

const defaultDueInDays = 7;
const defaultDueHour = 22;

/** `sessions` are those that can take homework, in time order; there is at least one. */
export function SetHomeworkDialog({ course, sessions, onClose }) {
  const { t } = useTranslation('homework');
  const formatDate = useDateFormat();
  const change = useHomeworkChange();
  const { showSuccess } = useFeedback();
  const latestSession = sessions.findLast(({ startAt }) => dayjs().isAfter(startAt)) ?? sessions[0];
  const initialValues = {
    sessionId: latestSession.id,
    dueAt: dayjs().add(defaultDueInDays, 'day').hour(defaultDueHour).startOf('hour'),
    questionIds: [],
  };

  // The field has the API's name, so that the server's refusals appear beside it.
  async function saveHomework({ questionIds: questions, ...fields }) {
    await change(createHomework, { ...fields, questionIds: questions.map(({ id }) => id) });
    showSuccess(t('set.success'));
  }

  return (
    <FormDialog
      width={760}
      title={t('set.title')}
      description={t('set.description')}
      submitLabel={t('set.submit')}
      initialValues={initialValues}
      onSubmit={saveHomework}
      onClose={onClose}
    >
      <TitleField />
      <div className={styles.fieldRow}>
        <Form.Item name="sessionId" label={t('session')} rules={[{ required: true }]}>
          <Select
            options={sessions.map(({ id, title, startAt }) => ({
              value: id,
              label: `${title} · ${formatDate(startAt, 'shortDayMonth')}`,
            }))}
          />
        </Form.Item>
        <DateTimeField name="dueAt" label={t('due')} />
      </div>
      <Form.Item
        name="questionIds"
        label={t('questions')}
        rules={[{ required: true, type: 'array', message: t('set.noQuestions') }]}
      >
        <QuestionListInput course={course} />
      </Form.Item>
    </FormDialog>
  );
}
