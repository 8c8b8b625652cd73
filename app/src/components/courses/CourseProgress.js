import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSubjectAppearance, spacing } from '../../styles';
import { ProgressBar, Text } from '../ui';

/** The sessions watched, as a bar and a count. */
export function CourseProgress({ course, style }) {
  const { t } = useTranslation('courses');
  const { completedCount, sessionCount } = course;
  return (
    <View style={[styles.row, style]}>
      <ProgressBar
        progress={completedCount / Math.max(sessionCount, 1)}
        label={t('progress', { completedCount, sessionCount })}
        tone={getSubjectAppearance(course.subject).tone}
        style={styles.bar}
      />
      <Text aria-hidden variant="caption" color="textMuted" tabular>
        {completedCount}/{sessionCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1, minWidth: spacing.xl },
});
