import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { maxHoursPerDay, minHoursPerDay } from '../../../domain/profileForm';
import { spacing } from '../../../styles';
import { Card, Field, IconButton, ProgressBar, Text } from '../../ui';

export function HoursStepper({ value, onChange }) {
  const { t } = useTranslation('profile');
  return (
    <Field label={t('time.hoursPerDay')}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <IconButton
            variant="secondary"
            icon="minus"
            label={t('time.fewerHours')}
            disabled={value <= minHoursPerDay}
            onPress={() => onChange(value - 1)}
          />
          <Text aria-live="polite" variant="title" align="center" tabular style={styles.value}>
            {t('time.hours', { count: value })}
          </Text>
          <IconButton
            variant="secondary"
            icon="plus"
            label={t('time.moreHours')}
            disabled={value >= maxHoursPerDay}
            onPress={() => onChange(value + 1)}
          />
        </View>
        <ProgressBar label={t('time.hoursPerDay')} progress={value / maxHoursPerDay} />
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
