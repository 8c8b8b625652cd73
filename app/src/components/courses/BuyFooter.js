import { useIsFetching } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useBuyCourse } from '../../hooks/useBuyCourse';
import { useIsOnline } from '../../hooks/useIsOnline';
import { receiptQueryName } from '../../hooks/useOrderDelivery';
import { useOrder } from '../../hooks/useOrders';
import { useRefresh } from '../../hooks/useRefresh';
import { OrderNotice } from '../purchases/OrderNotice';
import { PriceBar } from './PriceBar';

/** The footer of a paid course that the user does not own. */
export function BuyFooter({ course }) {
  const { t } = useTranslation('courses');
  const isOnline = useIsOnline();
  const order = useOrder(course);
  const refresh = useRefresh();
  const { buy, isBuying } = useBuyCourse(course);
  const isVerifying = useIsFetching({ queryKey: [receiptQueryName, course.productId] }) > 0;

  const buyAction = { label: t('buy'), loading: isBuying, onPress: buy };
  const barsByStatus = {
    // A store does not always report a declined payment, so the student can ask it again.
    pending: {
      caption: t('pending'),
      action: { ...buyAction, label: t('purchases:checkPayment'), variant: 'secondary' },
    },
    confirmed: {
      caption: t('purchases:paid'),
      action: { label: t('purchases:unlock'), loading: isVerifying, onPress: refresh },
    },
  };
  const bar = barsByStatus[order?.status] ?? { caption: t('onePayment'), action: buyAction };
  return (
    <>
      {order && <OrderNotice order={order} />}
      <PriceBar
        price={course.priceLabel}
        caption={isOnline ? bar.caption : t('needsConnection')}
        action={{ ...bar.action, disabled: !isOnline }}
      />
    </>
  );
}
