import { CalendarOutlined, DownloadOutlined } from '@ant-design/icons';
import { Button } from 'antd';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { deleteHomework, downloadScores, updateHomework } from '../../api/homeworkApi';
import { useChange } from '../../hooks/useChange';
import { useConfirm } from '../../hooks/useConfirm';
import { useFeedback } from '../../hooks/useFeedback';
import { useHomeworkChange } from '../../hooks/useHomework';
import { useWorkbookDownload } from '../../hooks/useWorkbookDownload';
import { DateTimeField } from '../forms/DateTimeField';
import { TitleField } from '../forms/TitleField';
import { FormDialog } from '../ui';

/** `listPath` is where a deletion leads. */
export function HomeworkActions({ homework: { id, title, dueAt, submittedCount }, listPath }) {
  const { t } = useTranslation('homework');
  const navigate = useNavigate();
  const confirm = useConfirm();
  const change = useHomeworkChange();
  const changeList = useChange(['courseHomework']);
  const { showSuccess } = useFeedback();
  const download = useWorkbookDownload(
    downloadScores,
    { homeworkId: id },
    t('exportFileName', { title }),
  );
  const [isEditing, setIsEditing] = useState(false);

  async function saveHomework(values) {
    await change(updateHomework, id, values);
    showSuccess(t('saved'));
  }

  function confirmDeletion() {
    confirm({
      isDanger: true,
      title: t('delete.title', { title }),
      message: t('delete.message'),
      actionLabel: t('delete.action'),
      successMessage: t('delete.success'),
      onConfirm: () => changeList(deleteHomework, id).then(() => navigate(listPath)),
    });
  }

  return (
    <>
      {submittedCount === 0 && (
        <Button danger onClick={confirmDeletion}>
          {t('delete.action')}
        </Button>
      )}
      <Button icon={<CalendarOutlined aria-hidden />} onClick={() => setIsEditing(true)}>
        {t('move.title')}
      </Button>
      <Button icon={<DownloadOutlined aria-hidden />} {...download}>
        {t('export')}
      </Button>
      {isEditing && (
        <FormDialog
          title={t('move.title')}
          description={t('move.description')}
          initialValues={{ title, dueAt: dayjs(dueAt) }}
          onSubmit={saveHomework}
          onClose={() => setIsEditing(false)}
        >
          <TitleField />
          <DateTimeField name="dueAt" label={t('due')} />
        </FormDialog>
      )}
    </>
  );
}
