import { CheckOutlined } from '@ant-design/icons';
import { Button, Flex, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { getRowKey } from '../../hooks/useImport';
import { createPreviewExpander } from '../questions/createPreviewExpander';
import { QuestionSummary } from '../questions/QuestionSummary';
import { Badge, Caption, EmptyState, PagedTable } from '../ui';
import { ProblemText } from './ProblemText';

const statusTones = {
  created: 'success',
  updated: 'primary',
  unchanged: 'neutral',
  rejected: 'danger',
  fixed: 'success',
  published: 'success',
};

/** One page of a report's rows. A row with an entry in `fixes` shows its corrected content. */
export function ImportRowTable({ subject, fixes, isBusy, onFix, ...tableProps }) {
  const { t } = useTranslation('import');
  const getContent = (row) => fixes[getRowKey(row)]?.content ?? row.draft;

  function getStatus(row) {
    const fix = fixes[getRowKey(row)];
    if (!fix) return row.status;
    return fix.isPublished ? 'published' : 'fixed';
  }

  function renderNumber({ rowNumber, sheet }) {
    return (
      <Flex vertical>
        <Typography.Text strong>{rowNumber}</Typography.Text>
        <Caption ellipsis title={sheet}>
          {sheet}
        </Caption>
      </Flex>
    );
  }

  function renderProblems(row) {
    return (
      <Flex vertical gap={4} style={{ color: 'var(--warningText)' }}>
        {getStatus(row) === 'rejected' && (
          <Typography.Text type="danger">
            <ProblemText problem={row.error} />
          </Typography.Text>
        )}
        {row.warnings.map((warning, index) => (
          <ProblemText key={index} problem={warning} />
        ))}
      </Flex>
    );
  }

  function renderFixButton(row) {
    if (!['rejected', 'fixed'].includes(getStatus(row))) return null;
    return (
      <Button
        aria-label={t('fix.title', { rowNumber: row.rowNumber })}
        disabled={isBusy}
        onClick={() => onFix(row)}
      >
        {t('fix.open')}
      </Button>
    );
  }

  const columns = [
    { title: t('row'), key: 'row', width: 96, render: renderNumber },
    {
      title: t('questions:question'),
      key: 'question',
      render: (row) => <QuestionSummary subjectCode={subject} content={getContent(row)} />,
    },
    {
      title: t('result'),
      key: 'status',
      width: 130,
      render: (row) => (
        <Badge tone={statusTones[getStatus(row)]}>{t(`statuses.${getStatus(row)}`)}</Badge>
      ),
    },
    { title: t('notes'), key: 'problems', width: '32%', render: renderProblems },
    { title: t('actions'), key: 'actions', width: 96, align: 'right', render: renderFixButton },
  ];
  return (
    <PagedTable
      rowKey={getRowKey}
      tableLayout="fixed"
      columns={columns}
      expandable={createPreviewExpander(getContent)}
      empty={<EmptyState icon={<CheckOutlined />} tone="success" title={t('noRows')} />}
      {...tableProps}
    />
  );
}
