import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAuth } from '../../context/AuthContext';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../styles';
import { IconButton, LargeTitle } from '../ui';

function getPartOfDay(hour) {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting({ today }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const { user } = useAuth();
  const partOfDay = getPartOfDay(useNow().getHours());

  return (
    <LargeTitle
      overline={formatDate(today, 'weekdayDate')}
      title={t(`greeting.${partOfDay}`, { name: user.displayName })}
      trailing={
        <IconButton
          icon="calendar-month-outline"
          label={t('timetable:title')}
          onPress={() => navigation.navigate('Timetable')}
          style={styles.action}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { marginRight: -spacing.sm },
});
