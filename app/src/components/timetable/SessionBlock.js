import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useSubjectName } from '../../hooks/useSubjectName';
import { getSubjectAppearance } from '../../styles';
import { GridBlock } from './GridBlock';

const iconsByState = { live: 'access-point', replay_ready: 'play-circle-outline' };

/**
 * A block of the grid. An upcoming session toggles its bell, any other opens, and overlapping
 * sessions select their day, whose list has a row for each.
 */
export function SessionBlock({ block, startHour, getBell, onSelectDay }) {
  const { t } = useTranslation('timetable');
  const formatDate = useDateFormat();
  const openSession = useOpenSession();
  const [session] = block.sessions;
  const subjectName = useSubjectName(session.subject);
  const time = formatDate(session.startAt, 'dateTime');
  const count = block.sessions.length;
  const frame = { block, startHour };

  if (count > 1) {
    return (
      <GridBlock
        {...frame}
        tone="primary"
        text={`×${count}`}
        icon="layers-outline"
        aria-label={t('overlapLabel', { count, time })}
        onPress={onSelectDay}
      />
    );
  }

  const bell = getBell(session);
  const appearance = { tone: getSubjectAppearance(session.subject).tone, text: subjectName };
  const label = `${time}, ${session.title}`;
  if (!bell) {
    return (
      <GridBlock
        {...frame}
        {...appearance}
        icon={iconsByState[session.state] ?? 'clock-outline'}
        aria-label={label}
        onPress={() => openSession(session)}
      />
    );
  }
  return (
    <GridBlock
      {...frame}
      {...appearance}
      icon={bell.isOn ? 'bell' : 'bell-outline'}
      role="switch"
      aria-checked={bell.isOn}
      aria-label={t('bellLabel', { session: label })}
      onPress={() => {
        onSelectDay();
        bell.toggle();
      }}
    />
  );
}
