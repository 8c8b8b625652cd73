import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSubjectName } from '../../hooks/useSubjectName';
import { spacing } from '../../styles';
import { Card, Decoration, Text } from '../ui';
import { CourseActivity } from './CourseActivity';
import { CourseArtwork } from './CourseArtwork';
import { CourseStatus } from './CourseStatus';

export function CourseCard({ course }) {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const facts = [
    useSubjectName(course.subject),
    t('sessionCount', { count: course.sessionCount }),
    course.teachers[0]?.displayName,
  ];
  return (
    <Card
      onPress={() => navigation.navigate('Course', { courseId: course.id })}
      style={styles.card}
    >
      <Decoration>
        <CourseArtwork subject={course.subject} coverUrl={course.coverUrl} style={styles.artwork} />
      </Decoration>
      <View style={styles.text}>
        <Text variant="row" numberOfLines={2}>
          {course.title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <View style={styles.footer}>
          <CourseActivity course={course} />
          <CourseStatus course={course} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  artwork: { width: '29%', maxWidth: 112, aspectRatio: 1 },
  text: { flex: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
});
