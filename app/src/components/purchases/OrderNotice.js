import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../locales/errorMessages';
import { Banner } from '../ui';

const statusAppearances = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  confirmed: { tone: 'success', icon: 'check-circle-outline' },
  refused: { tone: 'danger', icon: 'alert-circle-outline' },
};

/** Says why an order has not granted its course, and what happens next. */
export function OrderNotice({ order }) {
  const { t } = useTranslation('purchases');
  const message =
    order.status === 'refused'
      ? getErrorMessage({ code: order.errorCode })
      : t(`notice.${order.status}`);
  return <Banner {...statusAppearances[order.status]} message={message} />;
}
