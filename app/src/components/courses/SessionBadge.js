import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const appearancesByState = {
  scheduled: { tone: 'neutral' },
  live: { tone: 'danger', icon: 'access-point' },
  ended: { tone: 'neutral' },
  replay_ready: { tone: 'primary', icon: 'play' },
  cancelled: { tone: 'warning' },
};

export function SessionBadge({ state }) {
  const { t } = useTranslation('courses');
  return <Badge {...appearancesByState[state]} label={t(`state.${state}`)} />;
}
