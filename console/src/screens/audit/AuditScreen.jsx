import { HistoryOutlined } from '@ant-design/icons';
import { Button, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { fetchAuditEntries } from '../../api/auditApi';
import { AuditTarget } from '../../components/audit/AuditTarget';
import { EmptyState, FilterSelect, PagedTable, PageHeader } from '../../components/ui';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUrlFilters } from '../../hooks/useUrlFilters';

export function AuditScreen() {
  const { t } = useTranslation('audit');
  const formatDate = useDateFormat();
  const filters = useUrlFilters(['action', 'actorId', 'targetId']);
  const entries = usePagedQuery('audit', fetchAuditEntries, filters);
  const kindOptions = Object.entries(t('kinds', { returnObjects: true })).map(([kind, label]) => ({
    value: `${kind}.`,
    label,
  }));

  function renderActor({ actorId, actorName }) {
    if (!actorId) return <Typography.Text type="secondary">{t('noActor')}</Typography.Text>;
    return (
      <Link to={`?actorId=${actorId}`} title={t('filterByActor', { name: actorName })}>
        {actorName}
      </Link>
    );
  }

  const toolbar = (
    <>
      <FilterSelect filters={filters} name="action" label={t('kind')} options={kindOptions} />
      {filters.values.actorId && <Typography.Text>{t('oneActor')}</Typography.Text>}
      {filters.values.targetId && <Typography.Text>{t('oneTarget')}</Typography.Text>}
      {filters.isFiltered && (
        <Button type="link" onClick={filters.clear}>
          {t('showAll')}
        </Button>
      )}
    </>
  );
  const columns = [
    { title: t('time'), dataIndex: 'at', width: 190, render: (at) => formatDate(at, 'timestamp') },
    { title: t('actor'), key: 'actor', width: 170, render: renderActor },
    {
      title: t('change'),
      dataIndex: 'action',
      width: 230,
      render: (action) => (
        <Typography.Text strong>{t(`changes.${action}`, action)}</Typography.Text>
      ),
    },
    {
      title: t('target'),
      key: 'target',
      ellipsis: true,
      render: (entry) => <AuditTarget entry={entry} />,
    },
  ];
  return (
    <>
      <PageHeader title={t('title')} description={t('description')} />
      <PagedTable
        query={entries}
        filters={filters}
        toolbar={toolbar}
        columns={columns}
        scroll={{ x: 900 }}
        empty={<EmptyState icon={<HistoryOutlined />} title={t('none')} message={t('noneHint')} />}
      />
    </>
  );
}
