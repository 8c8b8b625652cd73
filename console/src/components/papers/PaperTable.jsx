import { FieldTimeOutlined } from '@ant-design/icons';
import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Flex } from 'antd';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { fetchPapers } from '../../api/paperApi';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSubjects } from '../../hooks/useSubjects';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { SubjectFilter } from '../questions/SubjectFilter';
import { Caption, EmptyState, FilterSelect, PagedTable, SubjectIcon } from '../ui';
import { PaperMenu } from './PaperMenu';
import { PaperStateBadge } from './PaperStateBadge';

export function PaperTable({ createButton }) {
  const { t } = useTranslation('papers');
  const localizeName = useLocalizedName();
  const subjects = useSubjects().data ?? [];
  const filters = useUrlFilters(['subject', 'published']);
  const papers = usePagedQuery('papers', fetchPapers, filters);

  function renderTitle({ paper }) {
    const subject = subjects.find(({ code }) => code === paper.subject);
    const variant = subject?.variants.find(({ code }) => code === paper.variant);
    return (
      <Flex gap={12} align="center">
        <SubjectIcon code={paper.subject} />
        <Flex vertical>
          <Link to={`/papers/${paper.id}`} style={{ fontWeight: 600 }}>
            {paper.title}
          </Link>
          <Caption>{localizeName(variant?.name ?? subject?.name)}</Caption>
        </Flex>
      </Flex>
    );
  }

  const countQuestions = ({ paper }) =>
    paper.sections.reduce((count, section) => count + section.questionCount, 0);
  const numberColumn = { align: 'right', width: 120 };
  const columns = [
    { title: t('paper'), key: 'paper', render: renderTitle },
    {
      title: t('state'),
      key: 'state',
      width: 130,
      render: ({ published, hasProblems }) => (
        <PaperStateBadge isPublished={published} hasProblems={hasProblems} />
      ),
    },
    { ...numberColumn, title: t('questionCount'), key: 'questions', render: countQuestions },
    { ...numberColumn, title: t('fullMarks'), dataIndex: ['paper', 'fullMarks'] },
    { ...numberColumn, title: t('duration'), dataIndex: ['paper', 'durationMin'] },
    { ...numberColumn, title: t('resultCount'), dataIndex: 'resultCount' },
    { ...numberColumn, title: t('actions'), key: 'menu', render: (row) => <PaperMenu row={row} /> },
  ];
  const toolbar = (
    <>
      <SubjectFilter filters={filters} />
      <FilterSelect
        filters={filters}
        name="published"
        label={t('state')}
        options={[
          { value: 'true', label: t('published') },
          { value: 'false', label: t('draft') },
        ]}
      />
    </>
  );
  return (
    <PagedTable
      query={papers}
      filters={filters}
      toolbar={toolbar}
      columns={columns}
      rowKey={({ paper }) => paper.id}
      empty={
        <EmptyState
          icon={<FieldTimeOutlined />}
          title={t('none')}
          message={t('noneHint')}
          action={createButton}
        />
      }
    />
  );
}
