import { CheckCircleOutlined } from '@ant-design/icons';
import { Flex, Segmented, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { fetchReports, setReportResolved } from '../../api/qualityApi';
import { ChangeButton } from '../../components/quality/ChangeButton';
import { createQuestionColumn } from '../../components/quality/createQuestionColumn';
import { SubjectFilter } from '../../components/questions/SubjectFilter';
import { Badge, Caption, EmptyState, PagedTable, PageHeader } from '../../components/ui';
import { useChange } from '../../hooks/useChange';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUrlFilters } from '../../hooks/useUrlFilters';

export function ReportsScreen() {
  const { t } = useTranslation('reports');
  const formatDate = useDateFormat();
  const filters = useUrlFilters(['state', 'subject']);
  const reports = usePagedQuery('reports', fetchReports, filters);
  const change = useChange(['reports']);
  const showsResolved = filters.values.state === 'resolved';

  function renderProblem({ reason, comment, isEditedSince }) {
    return (
      <Flex vertical gap={4}>
        <Flex wrap gap={4}>
          <Badge tone={reason === 'answer' ? 'danger' : 'warning'}>{t(`reasons.${reason}`)}</Badge>
          {isEditedSince && <Badge tone="success">{t('editedSince')}</Badge>}
        </Flex>
        <Typography.Text style={{ whiteSpace: 'pre-wrap' }}>{comment}</Typography.Text>
      </Flex>
    );
  }

  function renderReporter({ reporterName, createdAt }) {
    return (
      <Flex vertical>
        <Typography.Text ellipsis>{reporterName}</Typography.Text>
        <Caption>{formatDate(createdAt, 'timestamp')}</Caption>
      </Flex>
    );
  }

  function renderAction({ id }) {
    return (
      <ChangeButton
        successText={t(showsResolved ? 'reopened' : 'resolved')}
        onChange={() => change(setReportResolved, id, !showsResolved)}
      >
        {t(showsResolved ? 'reopen' : 'resolve')}
      </ChangeButton>
    );
  }

  const toolbar = (
    <>
      <Segmented
        aria-label={t('state')}
        value={showsResolved ? 'resolved' : 'open'}
        options={['open', 'resolved'].map((value) => ({ value, label: t(`states.${value}`) }))}
        onChange={(state) => filters.update({ state: state === 'open' ? null : state })}
      />
      <SubjectFilter filters={filters} />
    </>
  );
  const columns = [
    createQuestionColumn(t('question')),
    { title: t('problem'), key: 'problem', width: '32%', render: renderProblem },
    { title: t('reporter'), key: 'reporter', width: 170, render: renderReporter },
    { title: t('actions'), key: 'actions', align: 'right', width: 130, render: renderAction },
  ];
  return (
    <>
      <PageHeader title={t('title')} description={t('description')} />
      <PagedTable
        query={reports}
        filters={filters}
        toolbar={toolbar}
        columns={columns}
        tableLayout="fixed"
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
