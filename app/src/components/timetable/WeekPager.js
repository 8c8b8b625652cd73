import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing, useIsLargeText } from '../../styles';
import { IconButton, Text } from '../ui';

/** `onShift` receives -1 or 1. */
export function WeekPager({ days, onShift }) {
  const { t } = useTranslation('plan');
  const formatDate = useDateFormat();
  const dateFormat = useIsLargeText() ? 'shortDayMonth' : 'dayMonth';
  const dateRange = [days[0], days.at(-1)].map(({ date }) => formatDate(date, dateFormat));
  return (
    <View style={styles.pager}>
      <IconButton icon="chevron-left" label={t('week.previous')} onPress={() => onShift(-1)} />
      <Text role="heading" aria-live="polite" variant="row" align="center" style={styles.title}>
        {dateRange.join(' – ')}
      </Text>
      <IconButton icon="chevron-right" label={t('week.next')} onPress={() => onShift(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', margin: -spacing.sm },
  title: { flex: 1 },
});
