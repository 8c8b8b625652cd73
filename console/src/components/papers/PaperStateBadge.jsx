import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

export function PaperStateBadge({ isPublished, hasProblems = false }) {
  const { t } = useTranslation('papers');
  if (!isPublished) return <Badge>{t('draft')}</Badge>;
  if (hasProblems) return <Badge tone="warning">{t('needsFixing')}</Badge>;
  return <Badge tone="success">{t('published')}</Badge>;
}
