import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sumMinutes } from '../../domain/plan';
import { useNotebook } from '../../hooks/useNotebook';
import { spacing } from '../../styles';
import { HomeworkTile } from '../homework/HomeworkTile';
import { StatTile } from './StatTile';

const minutesPerHour = 60;
const unknownValue = '–';

/** The time left in today's `tasks`, the homework that is due and the wrong questions to review. */
export function StatTiles({ tasks }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { toReviewCount } = useNotebook();
  const minutes = sumMinutes(tasks.filter((task) => !task.done));
  const timeLeft =
    minutes < minutesPerHour
      ? t('plan:minutes', { minutes })
      : t('hours', { hours: Number((minutes / minutesPerHour).toFixed(1)) });

  return (
    <View style={styles.row}>
      {tasks.length > 0 && (
        <StatTile
          icon="timer-sand"
          tone="warning"
          value={timeLeft}
          label={t('timeLeft')}
          onPress={() => navigation.navigate('Plan')}
        />
      )}
      <HomeworkTile />
      <StatTile
        icon="notebook-outline"
        tone="danger"
        value={toReviewCount ?? unknownValue}
        label={t('toReview')}
        onPress={() => navigation.navigate('Notebook')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
