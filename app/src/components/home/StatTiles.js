import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitHomework } from '../../domain/homework';
import { sumMinutes } from '../../domain/plan';
import { useHomeworkList } from '../../hooks/useHomeworkList';
import { useNotebook } from '../../hooks/useNotebook';
import { spacing } from '../../styles';
import { StatTile } from './StatTile';

const minutesPerHour = 60;
const unknownValue = '–';

/** The homework that is due, or with none set the time left in `tasks`, and the questions to review. */
export function StatTiles({ tasks }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { toReviewCount, isLoading } = useNotebook();
  const homeworkList = useHomeworkList().data ?? [];
  const hasHomework = homeworkList.length > 0;
  const minutes = sumMinutes(tasks.filter((task) => !task.done));
  const timeLeft =
    minutes < minutesPerHour
      ? t('plan:minutes', { minutes })
      : t('hours', { hours: Number((minutes / minutesPerHour).toFixed(1)) });

  return (
    <View style={styles.row}>
      {!hasHomework && tasks.length > 0 && (
        <StatTile
          icon="timer-sand"
          tone="warning"
          value={timeLeft}
          label={t('timeLeft')}
          onPress={() => navigation.navigate('Plan')}
        />
      )}
      {hasHomework && (
        <StatTile
          icon="clipboard-edit-outline"
          tone="warning"
          value={splitHomework(homeworkList).open.length}
          label={t('homework:dueTile')}
          onPress={() => navigation.navigate('HomeworkList')}
        />
      )}
      <StatTile
        icon="notebook-outline"
        tone="danger"
        value={toReviewCount ?? unknownValue}
        label={t('toReview')}
        isLoading={isLoading}
        isAlone={!hasHomework && tasks.length === 0}
        onPress={() => navigation.navigate('Notebook')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
