import { useTranslation } from 'react-i18next';
import { EmptyState, ListCard } from '../ui';
import { SessionRow } from './SessionRow';

export function Syllabus({ sessions, isLocked }) {
  const { t } = useTranslation('courses');
  if (sessions.length === 0) {
    return (
      <EmptyState
        icon="calendar-clock-outline"
        title={t('datesToCome')}
        message={t('noSessionsMessage')}
      />
    );
  }
  const numberedSessions = sessions.filter((session) => session.state !== 'cancelled');
  return (
    <ListCard>
      {sessions.map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          number={numberedSessions.indexOf(session) + 1}
          isLocked={isLocked}
        />
      ))}
    </ListCard>
  );
}
