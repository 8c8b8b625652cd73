import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const stateTones = {
  scheduled: 'primary',
  live: 'danger',
  ended: 'warning',
  replay_ready: 'success',
  cancelled: 'neutral',
};

export function SessionStateBadge({ state }) {
  const { t } = useTranslation('courses');
  return <Badge tone={stateTones[state]}>{t(`sessions.states.${state}`)}</Badge>;
}
