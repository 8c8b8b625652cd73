import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

export function PaperStateBadge({ isPublished }) {
  const { t } = useTranslation('papers');
  return isPublished ? <Badge tone="success">{t('published')}</Badge> : <Badge>{t('draft')}</Badge>;
}
