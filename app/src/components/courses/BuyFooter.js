import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showToast } from '../ui';
import { PriceBar } from './PriceBar';

/** The footer of a paid course that the user does not own. */
export function BuyFooter({ course }) {
  const { t } = useTranslation('courses');
  const isOnline = useIsOnline();
  const buyCourse = () => showToast({ message: t('storeUnavailable'), icon: 'store-off-outline' });
  return (
    <PriceBar
      price={course.priceLabel}
      caption={t(isOnline ? 'onePayment' : 'needsConnection')}
      action={{ label: t('buy'), disabled: !isOnline, onPress: buyCourse }}
    />
  );
}
