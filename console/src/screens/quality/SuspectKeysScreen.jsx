import { CheckCircleOutlined } from '@ant-design/icons';
import { useTranslation } from 'react-i18next';
import { confirmAnswerKey, fetchSuspectKeys } from '../../api/qualityApi';
import { ChangeButton } from '../../components/quality/ChangeButton';
import { ChoiceShare } from '../../components/quality/ChoiceShare';
import { createQuestionColumn } from '../../components/quality/createQuestionColumn';
import { SubjectFilter } from '../../components/questions/SubjectFilter';
import { EmptyState, PagedTable, PageHeader } from '../../components/ui';
import { useChange } from '../../hooks/useChange';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUrlFilters } from '../../hooks/useUrlFilters';

export function SuspectKeysScreen() {
  const { t } = useTranslation('keys');
  const filters = useUrlFilters(['subject']);
  const suspectKeys = usePagedQuery('suspectKeys', fetchSuspectKeys, filters);
  const change = useChange(['suspectKeys']);
  const columns = [
    createQuestionColumn(t('question')),
    {
      title: t('key'),
      key: 'key',
      width: 180,
      render: ({ content, statistics }) => (
        <ChoiceShare
          tone="success"
          letters={content.answer.join('')}
          count={statistics.correctCount}
          studentCount={statistics.studentCount}
        />
      ),
    },
    {
      title: t('mostChosen'),
      key: 'mostChosen',
      width: 180,
      render: ({ statistics }) => (
        <ChoiceShare
          tone="danger"
          letters={statistics.commonWrongChoice}
          count={statistics.commonWrongCount}
          studentCount={statistics.studentCount}
        />
      ),
    },
    {
      title: t('actions'),
      key: 'actions',
      align: 'right',
      width: 160,
      render: ({ questionId, statistics }) => (
        <ChangeButton
          successText={t('confirmed')}
          onChange={() => change(confirmAnswerKey, questionId, statistics.version)}
        >
          {t('confirm')}
        </ChangeButton>
      ),
    },
  ];
  return (
    <>
      <PageHeader title={t('title')} description={t('description')} />
      <PagedTable
        rowKey="questionId"
        query={suspectKeys}
        filters={filters}
        toolbar={<SubjectFilter filters={filters} />}
        columns={columns}
        scroll={{ x: 860 }}
        empty={
          <EmptyState
            icon={<CheckCircleOutlined />}
            tone="success"
            title={t('none')}
            message={t('noneHint')}
          />
        }
      />
    </>
  );
}
