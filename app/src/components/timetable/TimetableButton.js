import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

export function TimetableButton() {
  const { t } = useTranslation('timetable');
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      size="small"
      icon="calendar-month-outline"
      label={t('title')}
      onPress={() => navigation.navigate('Timetable')}
    />
  );
}
