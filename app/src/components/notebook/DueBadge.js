import { useTranslation } from 'react-i18next';

import { countOverdueDays } from '../../domain/reviewSchedule';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { Badge } from '../ui';

/** Says when an unmastered notebook item is, or was, due for review. */
export function DueBadge({ item }) {
  const { t } = useTranslation('notebook');
  const dayCount = countOverdueDays(item, useToday(), useProfile().data?.timeZone);
  if (dayCount > 0) return <Badge tone="warning" label={t('overdue', { count: dayCount })} />;
  if (dayCount === 0) return <Badge tone="primary" label={t('dueToday')} />;
  return <Badge tone="neutral" label={t('dueIn', { count: -dayCount })} />;
}
