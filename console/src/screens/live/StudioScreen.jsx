import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { fetchBroadcastStatus, fetchSession } from '../../api/liveApi';
import { SessionStateBadge } from '../../components/courses/SessionStateBadge';
import { Studio } from '../../components/live/Studio';
import { PageHeader, QueryState } from '../../components/ui';
import { useApiClient } from '../../hooks/useApiClient';
import { useDateFormat } from '../../hooks/useDateFormat';

const refreshIntervalMsByState = { scheduled: 5000, live: 1000, ended: 1000 };

export function StudioScreen() {
  const { t } = useTranslation('live');
  const { sessionId } = useParams();
  const client = useApiClient();
  const formatDate = useDateFormat();
  const { data: session } = useQuery({
    queryKey: ['session', sessionId],
    queryFn: () => fetchSession(client, sessionId),
  });
  const statusQuery = useQuery({
    queryKey: ['broadcastStatus', sessionId],
    queryFn: () => fetchBroadcastStatus(client, sessionId),
    refetchInterval: ({ state }) => refreshIntervalMsByState[state.data?.state] ?? false,
    gcTime: 0,
  });

  return (
    <>
      <PageHeader
        parent={{ to: '/live', label: t('title') }}
        title={session?.title ?? t('studio')}
        description={
          session && `${session.courseTitle} · ${formatDate(session.startAt, 'dateTime')}`
        }
        badge={statusQuery.data && <SessionStateBadge state={statusQuery.data.state} />}
      />
      <QueryState query={statusQuery}>
        {(status) => <Studio key={sessionId} sessionId={sessionId} status={status} />}
      </QueryState>
    </>
  );
}
