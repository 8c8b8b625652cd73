import { TeamOutlined, UserAddOutlined } from '@ant-design/icons';
import { Button } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchRoster } from '../../api/courseApi';
import { useAuth } from '../../context/AuthContext';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { Badge, EmptyState, PagedTable, Person, SearchFilter } from '../ui';
import { GrantDialog } from './GrantDialog';
import { OwnerMenu } from './OwnerMenu';

const sourceTones = { store: 'success', free: 'neutral', staff: 'primary' };

export function RosterPanel({ course }) {
  const { t } = useTranslation('courses');
  const isAdmin = useAuth().user.role === 'admin';
  const formatDate = useDateFormat();
  const filters = useUrlFilters(['search']);
  const parameters = { ...filters.parameters, courseId: course.id };
  const roster = usePagedQuery('roster', fetchRoster, { parameters });
  const [isGranting, setIsGranting] = useState(false);

  const toolbar = (
    <>
      <SearchFilter filters={filters} label={t('roster.searchLabel')} />
      {isAdmin && (
        <Button
          icon={<UserAddOutlined aria-hidden />}
          onClick={() => setIsGranting(true)}
          style={{ marginInlineStart: 'auto' }}
        >
          {t('grant.title')}
        </Button>
      )}
    </>
  );
  const columns = [
    {
      title: t('roster.student'),
      key: 'student',
      render: (owner) => <Person name={owner.displayName} detail={owner.email} />,
    },
    {
      title: t('roster.source'),
      dataIndex: 'source',
      width: 150,
      render: (source) => <Badge tone={sourceTones[source]}>{t(`roster.sources.${source}`)}</Badge>,
    },
    {
      title: t('roster.watched'),
      dataIndex: 'completedCount',
      width: 110,
      render: (completedCount) => `${completedCount} / ${course.sessionCount}`,
    },
    {
      title: t('roster.since'),
      dataIndex: 'grantedAt',
      width: 180,
      render: (grantedAt) => formatDate(grantedAt, 'fullDate'),
    },
    {
      title: t('actions'),
      key: 'actions',
      align: 'right',
      width: 88,
      hidden: !isAdmin,
      render: (owner) => <OwnerMenu courseId={course.id} owner={owner} />,
    },
  ];
  const empty = (
    <EmptyState icon={<TeamOutlined />} title={t('roster.none')} message={t('roster.noneHint')} />
  );
  return (
    <>
      <PagedTable
        rowKey="userId"
        query={roster}
        filters={filters}
        toolbar={toolbar}
        columns={columns}
        empty={empty}
      />
      {isGranting && <GrantDialog courseId={course.id} onClose={() => setIsGranting(false)} />}
    </>
  );
}
