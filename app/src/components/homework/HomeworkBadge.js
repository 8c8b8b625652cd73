import { useTranslation } from 'react-i18next';
import { getDisplayState } from '../../domain/homework';
import { useNow } from '../../hooks/useNow';
import { Badge } from '../ui';

const appearances = {
  not_started: { tone: 'neutral' },
  draft: { tone: 'warning' },
  overdue: { tone: 'danger', icon: 'alert-circle-outline' },
  submitted: { tone: 'success', icon: 'check' },
  late: { tone: 'warning', icon: 'clock-alert-outline' },
};

export function HomeworkBadge({ homework }) {
  const { t } = useTranslation('homework');
  const state = getDisplayState(homework, useNow());
  return <Badge {...appearances[state]} label={t(`state.${state}`)} />;
}
