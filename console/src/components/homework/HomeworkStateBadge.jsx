import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

export const toneByState = {
  not_started: 'neutral',
  draft: 'primary',
  submitted: 'success',
  late: 'warning',
};

export function HomeworkStateBadge({ state }) {
  const { t } = useTranslation('homework');
  return <Badge tone={toneByState[state]}>{t(`states.${state}`)}</Badge>;
}
