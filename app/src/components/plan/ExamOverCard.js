import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState } from '../ui';

/** Replaces the countdown and the tasks from the exam date on. */
export function ExamOverCard({ isExamDay }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState
        icon="flag-checkered"
        title={t(isExamDay ? 'examDay.title' : 'finished.title')}
        message={t(isExamDay ? 'examDay.message' : 'finished.message')}
        action={{
          label: t('finished.action'),
          variant: isExamDay ? 'secondary' : 'primary',
          onPress: () => navigation.navigate('EditProfile'),
        }}
      />
    </Card>
  );
}
