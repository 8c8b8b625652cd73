import { DownloadOutlined, PlusOutlined, UploadOutlined } from '@ant-design/icons';
import { Button } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { exportQuestions } from '../../api/questionApi';
import { BulkActionBar } from '../../components/questions/BulkActionBar';
import { questionFilterNames } from '../../components/questions/QuestionFilters';
import { QuestionTable } from '../../components/questions/QuestionTable';
import { EmptyState, PageHeader } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { editingRoles } from '../../domain/roles';
import { useParentState } from '../../hooks/useParentLink';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { useWorkbookDownload } from '../../hooks/useWorkbookDownload';

export function QuestionsScreen() {
  const { t } = useTranslation('questions');
  const navigate = useNavigate();
  const parentState = useParentState();
  const canEdit = editingRoles.includes(useAuth().user.role);
  const filters = useUrlFilters(questionFilterNames);
  const download = useWorkbookDownload(exportQuestions, filters.values, t('exportFileName'));
  const [selectedQuestions, setSelectedQuestions] = useState([]);
  const { subject = '', chapterId = '' } = filters.values;

  function openNewQuestion() {
    navigate(`new?${new URLSearchParams({ subject, chapterId })}`, { state: parentState });
  }

  const actions = (
    <>
      <Button icon={<DownloadOutlined aria-hidden />} {...download}>
        {t('export')}
      </Button>
      <Button
        icon={<UploadOutlined aria-hidden />}
        onClick={() => navigate(`/import?${new URLSearchParams({ subject })}`)}
      >
        {t('import')}
      </Button>
      <Button type="primary" icon={<PlusOutlined aria-hidden />} onClick={openNewQuestion}>
        {t('new')}
      </Button>
    </>
  );
  return (
    <>
      <PageHeader
        title={t('title')}
        description={canEdit ? t('description') : t('teacherDescription')}
        actions={canEdit && actions}
      />
      <QuestionTable
        hasLinks
        filters={filters}
        selection={
          canEdit ? { questions: selectedQuestions, onChange: setSelectedQuestions } : undefined
        }
        empty={<EmptyState title={t('empty')} message={t('emptyHint')} />}
      />
      {selectedQuestions.length > 0 && (
        <BulkActionBar questions={selectedQuestions} onSelect={setSelectedQuestions} />
      )}
    </>
  );
}
