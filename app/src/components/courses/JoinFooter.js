import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJoinCourse } from '../../hooks/useJoinCourse';
import { PriceBar } from './PriceBar';

/** The footer of a free course that the user has not joined. */
export function JoinFooter({ course }) {
  const { t } = useTranslation('courses');
  const isOnline = useIsOnline();
  const { join, isJoining } = useJoinCourse(course.id);
  return (
    <PriceBar
      price={t('free')}
      priceColor="success"
      caption={t(isOnline ? 'noPayment' : 'needsConnection')}
      action={{ label: t('join'), disabled: !isOnline, loading: isJoining, onPress: join }}
    />
  );
}
