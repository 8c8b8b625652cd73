import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { Badge, Text } from '../ui';
import { CourseProgress } from './CourseProgress';

/** The one fact that a course card shows beside its price. */
export function CourseActivity({ course }) {
  const { t } = useTranslation('courses');
  const formatDate = useDateFormat();
  if (course.isLive) return <Badge tone="danger" icon="access-point" label={t('liveNow')} />;
  if (course.isOwned) return <CourseProgress course={course} style={styles.progress} />;

  function describeSchedule({ nextStartAt, firstStartAt, replayCount }) {
    if (nextStartAt) {
      const key = nextStartAt === firstStartAt ? 'startsOn' : 'nextOn';
      return t(key, { date: formatDate(nextStartAt, 'shortDayMonth') });
    }
    if (replayCount > 0) return t('replayCount', { count: replayCount });
    return t(firstStartAt ? 'finished' : 'datesToCome');
  }

  return (
    <Text variant="caption" color="textMuted">
      {describeSchedule(course)}
    </Text>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1 },
});
