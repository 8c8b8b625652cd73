import { useTranslation } from 'react-i18next';
import { getSessionDate } from '../../domain/timetable';
import { useDateFormat } from '../../hooks/useDateFormat';
import { IconCircle, ListCard, ListRow, SectionHeader } from '../ui';
import { DaySessionRow } from './DaySessionRow';

/** The sessions of `day`. A free day links to `nextSession`, if there is one. */
export function DayAgenda({ day, nextSession, getBell, onSelect }) {
  const { t } = useTranslation('timetable');
  const formatDate = useDateFormat();
  return (
    <>
      <SectionHeader title={formatDate(day.date, 'weekdayDate')} />
      <ListCard>
        {day.sessions.map((session) => (
          <DaySessionRow key={session.id} session={session} bell={getBell(session)} />
        ))}
        {day.sessions.length === 0 && (
          <ListRow
            leading={<IconCircle icon="calendar-blank-outline" tone="neutral" />}
            title={t('freeDay')}
            subtitle={
              nextSession && t('nextClass', { time: formatDate(nextSession.startAt, 'dateTime') })
            }
            onPress={nextSession && (() => onSelect(getSessionDate(nextSession)))}
          />
        )}
      </ListCard>
    </>
  );
}
