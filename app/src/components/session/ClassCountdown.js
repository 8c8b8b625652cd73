import { useTranslation } from 'react-i18next';
import { getCountdown } from '../../domain/course';
import { formatSeconds } from '../../domain/studyTimer';
import { useNow } from '../../hooks/useNow';
import { useSessionLabels } from '../../hooks/useSessionLabels';
import { PlayerMessage } from '../player/PlayerMessage';
import { Text } from '../ui';

const tickIntervalMs = 1000;

/** The wait for a scheduled session. It holds the timer, so only it renders again. */
export function ClassCountdown({ session }) {
  const { t } = useTranslation('playback');
  const { getTiming } = useSessionLabels();
  const { unit, count } = getCountdown(session.startAt, useNow(tickIntervalMs));

  if (unit === 'due') {
    return <PlayerMessage icon="timer-sand" title={t('waiting.due')} message={t('waiting.hint')} />;
  }
  return (
    <PlayerMessage title={getTiming(session)}>
      <Text variant="caption" color="onPlayerMuted">
        {t('waiting.startsIn')}
      </Text>
      <Text role="timer" variant="display" color="onHero" tabular>
        {unit === 'seconds' ? formatSeconds(count) : t(`waiting.${unit}`, { count })}
      </Text>
    </PlayerMessage>
  );
}
