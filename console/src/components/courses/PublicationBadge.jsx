import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

export function PublicationBadge({ course }) {
  const { t } = useTranslation('courses');
  if (course.published) return <Badge tone="success">{t('published')}</Badge>;
  return <Badge>{t('unpublished')}</Badge>;
}
