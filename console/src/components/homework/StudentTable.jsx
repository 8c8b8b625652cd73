import { TeamOutlined } from '@ant-design/icons';
import { Button } from 'antd';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { fetchStudents } from '../../api/homeworkApi';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { EmptyState, FilterSelect, PagedTable, Person } from '../ui';
import { HomeworkStateBadge, toneByState } from './HomeworkStateBadge';

export function StudentTable({ homework }) {
  const { t } = useTranslation('homework');
  const navigate = useNavigate();
  const formatDate = useDateFormat();
  const filters = useUrlFilters(['state']);
  const parameters = { ...filters.parameters, homeworkId: homework.id };
  const query = usePagedQuery('homeworkStudents', fetchStudents, { parameters });

  function renderAction({ userId, displayName, submittedAt, unmarkedCount }) {
    if (!submittedAt) return null;
    const label = t(unmarkedCount > 0 ? 'mark.open' : 'mark.view');
    return (
      <Button
        type={unmarkedCount > 0 ? 'primary' : 'default'}
        aria-label={`${label}, ${displayName}`}
        onClick={() => navigate(`/homework/${homework.id}/submissions/${userId}`)}
      >
        {label}
      </Button>
    );
  }

  const columns = [
    {
      title: t('student'),
      key: 'student',
      render: (row) => <Person name={row.displayName} detail={row.email} />,
    },
    {
      title: t('state'),
      dataIndex: 'state',
      width: 140,
      render: (state) => <HomeworkStateBadge state={state} />,
    },
    {
      title: t('handedInAt'),
      dataIndex: 'submittedAt',
      width: 200,
      render: (at) => (at ? formatDate(at, 'dateTime') : '–'),
    },
    {
      title: t('score'),
      dataIndex: 'score',
      width: 120,
      render: (score) => (score === undefined ? '–' : `${score} / ${homework.totalPoints}`),
    },
    { title: t('actions'), key: 'actions', width: 110, align: 'right', render: renderAction },
  ];
  const stateOptions = Object.keys(toneByState).map((value) => ({
    value,
    label: t(`states.${value}`),
  }));
  return (
    <PagedTable
      rowKey="userId"
      query={query}
      filters={filters}
      toolbar={
        <FilterSelect filters={filters} name="state" label={t('state')} options={stateOptions} />
      }
      columns={columns}
      empty={
        <EmptyState
          icon={<TeamOutlined />}
          title={t('courses:roster.none')}
          message={t('courses:roster.noneHint')}
        />
      }
    />
  );
}
