import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../styles';
import { Button, IconButton } from '../ui';

export function TimetableButton() {
  const { t } = useTranslation('timetable');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const action = {
    icon: 'calendar-month-outline',
    label: t('title'),
    onPress: () => navigation.navigate('Timetable'),
  };
  if (isLargeText) return <IconButton variant="secondary" {...action} />;
  return <Button variant="secondary" size="small" {...action} />;
}
