import { Flex, Progress } from 'antd';
import { useTranslation } from 'react-i18next';
import { createPreviewExpander } from '../questions/createPreviewExpander';
import { QuestionSummary } from '../questions/QuestionSummary';
import { Badge, ListTable, Panel } from '../ui';

const getMissRate = ({ missedCount, gradedCount }) =>
  gradedCount === 0 ? 0 : missedCount / gradedCount;

export function MissedQuestions({ subject, questions }) {
  const { t } = useTranslation('homework');

  function renderMisses(question) {
    if (question.gradedCount === 0) return '–';
    const label = t('missed.count', question);
    return (
      <Flex vertical>
        {label}
        <Progress
          aria-label={label}
          size="small"
          showInfo={false}
          strokeColor="var(--danger)"
          percent={getMissRate(question) * 100}
        />
      </Flex>
    );
  }

  const columns = [
    { title: '#', dataIndex: 'number', width: 56 },
    {
      title: t('questions:question'),
      key: 'question',
      render: ({ content }) => <QuestionSummary subjectCode={subject} content={content} />,
    },
    {
      title: t('questions:type'),
      key: 'type',
      width: 280,
      render: ({ content, inPracticeBank }) => (
        <Flex wrap gap={4}>
          <Badge>{t(`questions:types.${content.type}`)}</Badge>
          {inPracticeBank && <Badge tone="warning">{t('inPracticeBank')}</Badge>}
        </Flex>
      ),
    },
    { title: t('points'), dataIndex: ['content', 'points'], width: 90 },
    {
      title: t('missed.column'),
      key: 'missed',
      width: 200,
      sorter: (first, second) => getMissRate(first) - getMissRate(second),
      render: renderMisses,
    },
  ];
  return (
    <Panel isFlush title={t('missed.title')} description={t('missed.description')}>
      <ListTable
        tableLayout="fixed"
        rows={questions.map((question, index) => ({ ...question, number: index + 1 }))}
        columns={columns}
        expandable={createPreviewExpander(({ content }) => content)}
        minWidth={900}
      />
    </Panel>
  );
}
