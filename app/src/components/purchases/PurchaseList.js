import { useTranslation } from 'react-i18next';
import { useCourses } from '../../hooks/useCourses';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOrders } from '../../hooks/useOrders';
import { EmptyState } from '../ui';
import { PurchaseCard } from './PurchaseCard';

const badgeAppearances = {
  owned: { tone: 'success', icon: 'check' },
  revoked: { tone: 'neutral', icon: 'cash-refund' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  confirmed: { tone: 'primary', icon: 'lock-open-variant-outline' },
  refused: { tone: 'danger', icon: 'alert-circle-outline' },
};

/** The orders that are still open on this device, then the server's purchases. */
export function PurchaseList({ purchases }) {
  const { t } = useTranslation('purchases');
  const formatDate = useDateFormat();
  const courses = useCourses().data ?? [];
  const getBadge = (status) => ({ ...badgeAppearances[status], label: t(`status.${status}`) });

  const orderCards = useOrders().flatMap(({ productId, status }) => {
    const course = courses.find((other) => other.productId === productId && !other.isOwned);
    return course ? [{ id: productId, course, status, caption: t(`caption.${status}`) }] : [];
  });
  const purchaseCards = purchases.map(({ id, courseId, courseTitle, ...purchase }) => ({
    id,
    course: {
      id: courseId,
      title: courseTitle,
      subject: purchase.subject,
      coverUrl: purchase.coverUrl,
    },
    status: purchase.isRevoked ? 'revoked' : 'owned',
    caption: `${formatDate(purchase.purchasedAt, 'fullDate')} · ${t(`stores.${purchase.store}`)}`,
  }));
  const cards = [...orderCards, ...purchaseCards];

  if (cards.length === 0) {
    return (
      <EmptyState icon="receipt-text-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
    );
  }
  return cards.map(({ id, course, status, caption }) => (
    <PurchaseCard key={id} course={course} caption={caption} badge={getBadge(status)} />
  ));
}
