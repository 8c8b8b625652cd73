import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useOwnedSessions } from '../../hooks/useOwnedSessions';
import { useSessionLabels } from '../../hooks/useSessionLabels';
import { getSubjectAppearance } from '../../styles';
import {
  EmptyState,
  ErrorState,
  IconCircle,
  ListCard,
  ListRow,
  SectionHeader,
  SkeletonList,
} from '../ui';

const maxUpcomingCount = 10;
const maxPastCount = 3;

/** Returns the non-empty `[name, sessions]` groups of sessions that are in start order. */
function groupSessions(sessions) {
  const listInStates = (...states) => sessions.filter(({ state }) => states.includes(state));
  return Object.entries({
    live: listInStates('live'),
    upcoming: listInStates('scheduled').slice(0, maxUpcomingCount),
    past: listInStates('ended', 'replay_ready').reverse().slice(0, maxPastCount),
  }).filter(([, group]) => group.length > 0);
}

/** A teacher's live, next and latest classes. */
export function TaughtSessions() {
  const { t } = useTranslation('chat');
  const openSession = useOpenSession();
  const { getTiming } = useSessionLabels();
  const { data: sessions, isLoading, error, refetch } = useOwnedSessions();

  if (isLoading) return <SkeletonList count={3} />;
  if (!sessions)
    return <ErrorState title={t('teacherHome.loadFailed')} error={error} onRetry={refetch} />;
  const groups = groupSessions(sessions);
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="human-male-board"
        title={t('teacherHome.emptyTitle')}
        message={t('teacherHome.emptyMessage')}
      />
    );
  }
  return groups.map(([name, group]) => (
    <Fragment key={name}>
      <SectionHeader title={t(`teacherHome.${name}`)} />
      <ListCard>
        {group.map((session) => (
          <ListRow
            key={session.id}
            leading={<IconCircle {...getSubjectAppearance(session.subject)} />}
            title={session.title}
            subtitle={`${getTiming(session)}\n${session.courseTitle}`}
            onPress={() => openSession(session)}
          />
        ))}
      </ListCard>
    </Fragment>
  ));
}
