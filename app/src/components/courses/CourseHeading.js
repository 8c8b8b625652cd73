import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasCourseAccess } from '../../domain/course';
import { getSubjectAppearance, spacing } from '../../styles';
import { Badge, IconCircle, Text } from '../ui';
import { CourseProgress } from './CourseProgress';
import { CourseStatus } from './CourseStatus';

/** What the course is, who teaches it and, for an owner, how much of it they have watched. */
export function CourseHeading({ course }) {
  const { t } = useTranslation('courses');
  const { tone } = getSubjectAppearance(course.subject);
  const facts = [
    t('sessionCount', { count: course.sessionCount }),
    t('hourCount', { count: Math.round(course.totalMinutes / 30) / 2 }),
  ];
  return (
    <>
      <View style={styles.facts}>
        <Badge tone={tone} label={t(`categoryBadge.${course.category}`)} />
        {course.sessionCount > 0 && (
          <Text variant="caption" color="textMuted">
            {facts.join(' · ')}
          </Text>
        )}
      </View>
      <Text role="heading" variant="figure">
        {course.title}
      </Text>
      {course.teachers.length > 0 && (
        <View style={styles.row}>
          <IconCircle icon="account-tie" tone={tone} />
          <View style={styles.fill}>
            <Text variant="row">
              {course.teachers.map((teacher) => teacher.displayName).join(t('nameSeparator'))}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('includes')}
            </Text>
          </View>
        </View>
      )}
      {course.description !== '' && <Text color="textMuted">{course.description}</Text>}
      {hasCourseAccess(course) && (
        <View style={styles.row}>
          {course.isOwned && <CourseProgress course={course} style={styles.fill} />}
          <CourseStatus course={course} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
