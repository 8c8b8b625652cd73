import { VideoCameraOutlined } from '@ant-design/icons';
import { useQuery } from '@tanstack/react-query';
import { Segmented } from 'antd';
import { useTranslation } from 'react-i18next';
import { fetchTaughtSessions } from '../../api/liveApi';
import { ClassTable } from '../../components/live/ClassTable';
import { EmptyState, PageHeader, QueryState } from '../../components/ui';
import { useApiClient } from '../../hooks/useApiClient';
import { useUrlFilters } from '../../hooks/useUrlFilters';

const refreshIntervalMs = 30_000;
const views = ['upcoming', 'past'];

/** Upcoming classes start with the live ones; past classes start with the latest. */
function selectSessions(sessions, view) {
  const filterByState = (...states) => sessions.filter(({ state }) => states.includes(state));
  if (view === 'past') return filterByState('ended', 'replay_ready').reverse();
  return [...filterByState('live'), ...filterByState('scheduled')];
}

export function LiveClassesScreen() {
  const { t } = useTranslation('live');
  const client = useApiClient();
  const filters = useUrlFilters(['view']);
  const view = filters.values.view === 'past' ? 'past' : 'upcoming';
  const query = useQuery({
    queryKey: ['taughtSessions'],
    queryFn: () => fetchTaughtSessions(client),
    select: (sessions) => selectSessions(sessions, view),
    refetchInterval: refreshIntervalMs,
  });

  const viewSwitch = (
    <Segmented
      aria-label={t('list.view')}
      value={view}
      options={views.map((value) => ({ value, label: t(`list.${value}.label`) }))}
      onChange={(value) => filters.update({ view: value })}
    />
  );
  const empty = (
    <EmptyState
      icon={<VideoCameraOutlined />}
      title={t(`list.${view}.none`)}
      message={t(`list.${view}.noneHint`)}
    />
  );
  return (
    <>
      <PageHeader title={t('title')} description={t('description')} actions={viewSwitch} />
      <QueryState query={query} isEmpty={(sessions) => sessions.length === 0} empty={empty}>
        {(sessions) => <ClassTable key={view} sessions={sessions} />}
      </QueryState>
    </>
  );
}
