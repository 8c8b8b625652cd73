import { useTranslation } from 'react-i18next';
import { fetchQuestions } from '../../api/questionApi';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { Badge, PagedTable } from '../ui';
import { createPreviewExpander } from './createPreviewExpander';
import { QuestionFilters } from './QuestionFilters';
import { QuestionStateBadges } from './QuestionStateBadges';
import { QuestionSummary } from './QuestionSummary';

/**
 * The filtered, paged list of questions; a row expands into its preview. `selection`, which is
 * optional, is `{questions, onChange(questions), isAlreadyAdded(question)}` and lasts across pages.
 * `hasLinks` links each stem to its editor. Other props go to PagedTable.
 */
export function QuestionTable({ filters, fixedFilters, selection, hasLinks, ...tableProps }) {
  const { t } = useTranslation('questions');
  const parameters = { ...filters.parameters, ...fixedFilters };
  const questions = usePagedQuery('questions', fetchQuestions, { parameters });
  const columns = [
    {
      title: t('question'),
      key: 'question',
      render: ({ id, subject, content }) => (
        <QuestionSummary
          subjectCode={subject}
          content={content}
          to={hasLinks && `/questions/${id}`}
        />
      ),
    },
    {
      title: t('type'),
      key: 'type',
      width: 140,
      render: ({ content }) => t(`types.${content.type}`),
    },
    { title: t('year'), key: 'year', width: 80, render: ({ content }) => content.examYear ?? '–' },
    {
      title: t('state'),
      key: 'state',
      width: 180,
      render: (question) =>
        selection?.isAlreadyAdded?.(question) ? (
          <Badge>{t('picker.added')}</Badge>
        ) : (
          <QuestionStateBadges question={question} />
        ),
    },
  ];
  const rowSelection = selection && {
    preserveSelectedRowKeys: true,
    columnWidth: 44,
    selectedRowKeys: selection.questions.map(({ id }) => id),
    onChange: (_ids, selectedQuestions) => selection.onChange(selectedQuestions),
    getCheckboxProps: (question) => ({
      'aria-label': t('selectQuestion', { stem: question.content.stem }),
      disabled: selection.isAlreadyAdded?.(question),
    }),
  };
  return (
    <PagedTable
      query={questions}
      filters={filters}
      toolbar={<QuestionFilters filters={filters} fixedFilters={fixedFilters} />}
      tableLayout="fixed"
      columns={columns}
      rowSelection={rowSelection}
      expandable={createPreviewExpander(({ content }) => content)}
      {...tableProps}
    />
  );
}
