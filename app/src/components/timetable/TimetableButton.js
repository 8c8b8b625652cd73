import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';

/** Opens the timetable from a tab's title. */
export function TimetableButton({ style }) {
  const { t } = useTranslation('timetable');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="timetable"
      label={t('title')}
      onPress={() => navigation.navigate('Timetable')}
      style={style}
    />
  );
}
