import { FileTextOutlined } from '@ant-design/icons';
import { useTranslation } from 'react-i18next';
import { fetchCourseQuestions } from '../../api/homeworkApi';
import { useLocalFilters } from '../../hooks/useLocalFilters';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { createPreviewExpander } from '../questions/createPreviewExpander';
import { QuestionSummary } from '../questions/QuestionSummary';
import { EmptyState, PagedTable } from '../ui';

/** A course's own questions, each with the control from `renderAction(question)`. */
export function CourseQuestionTable({ course, toolbar, renderAction }) {
  const { t } = useTranslation('homework');
  const filters = useLocalFilters();
  const parameters = { ...filters.parameters, courseId: course.id };
  const query = usePagedQuery('courseQuestions', fetchCourseQuestions, { parameters });
  const columns = [
    {
      title: t('questions:question'),
      key: 'question',
      render: ({ content }) => <QuestionSummary subjectCode={course.subject} content={content} />,
    },
    {
      title: t('questions:type'),
      key: 'type',
      width: 150,
      render: ({ content }) => t(`questions:types.${content.type}`),
    },
    { title: t('points'), dataIndex: ['content', 'points'], width: 90 },
    { title: t('actions'), key: 'actions', width: 110, align: 'right', render: renderAction },
  ];
  return (
    <PagedTable
      rowKey="id"
      tableLayout="fixed"
      query={query}
      filters={filters}
      toolbar={toolbar}
      columns={columns}
      expandable={createPreviewExpander(({ content }) => content)}
      empty={
        <EmptyState
          icon={<FileTextOutlined />}
          title={t('courseQuestions.none')}
          message={t('courseQuestions.hint')}
        />
      }
    />
  );
}
