import { useTranslation } from 'react-i18next';
import { isFreeCourse } from '../../domain/course';
import { useOrder } from '../../hooks/useOrders';
import { Badge, Text } from '../ui';

/** Owned, Teaching, Pending, Free or the price. */
export function CourseStatus({ course }) {
  const { t } = useTranslation('courses');
  const order = useOrder(course);
  const isPending = order !== undefined && order.status !== 'refused';
  if (course.isOwned) return <Badge tone="success" icon="check" label={t('owned')} />;
  if (course.isTeaching) return <Badge icon="human-male-board" label={t('teaching')} />;
  if (isPending) return <Badge tone="warning" icon="clock-outline" label={t('pending')} />;
  const isFree = isFreeCourse(course);
  return (
    <Text variant="section" color={isFree ? 'success' : 'politics'}>
      {isFree ? t('free') : course.priceLabel}
    </Text>
  );
}
