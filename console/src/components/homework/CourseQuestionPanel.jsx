import { EditOutlined, ImportOutlined } from '@ant-design/icons';
import { Button, Typography } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useFeedback } from '../../hooks/useFeedback';
import { CourseQuestionDialog } from './CourseQuestionDialog';
import { CourseQuestionTable } from './CourseQuestionTable';

export function CourseQuestionPanel({ course }) {
  const { t } = useTranslation('homework');
  const navigate = useNavigate();
  const { showSuccess } = useFeedback();
  const [editing, setEditing] = useState(null);
  const toolbar = (
    <>
      <Typography.Text type="secondary" style={{ marginInlineEnd: 'auto', alignSelf: 'center' }}>
        {t('courseQuestions.description')}
      </Typography.Text>
      <Button
        icon={<ImportOutlined aria-hidden />}
        onClick={() => navigate(`/courses/${course.id}/import?subject=${course.subject}`)}
      >
        {t('courseQuestions.import')}
      </Button>
      <Button icon={<EditOutlined aria-hidden />} onClick={() => setEditing({})}>
        {t('courseQuestions.write')}
      </Button>
    </>
  );
  return (
    <>
      <CourseQuestionTable
        course={course}
        toolbar={toolbar}
        renderAction={(question) => (
          <Button onClick={() => setEditing({ question })}>{t('edit')}</Button>
        )}
      />
      {editing && (
        <CourseQuestionDialog
          course={course}
          question={editing.question}
          onSaved={() => showSuccess(t('saved'))}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
