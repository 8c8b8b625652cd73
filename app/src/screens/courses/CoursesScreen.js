import { useIsFetching } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CourseList } from '../../components/courses/CourseList';
import { CourseListSkeleton } from '../../components/courses/CourseListSkeleton';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { TimetableButton } from '../../components/timetable/TimetableButton';
import { EmptyState, ErrorState, LargeTitle, Screen, SegmentedControl } from '../../components/ui';
import { selectCourses } from '../../domain/course';
import { useCourses } from '../../hooks/useCourses';
import { spacing } from '../../styles';

const categories = ['all', 'public', 'specialised'];

export function CoursesScreen() {
  const { t } = useTranslation('courses');
  const { data, isLoading, isError, refetch } = useCourses();
  const isFetching = useIsFetching({ queryKey: ['courses'] }) > 0;
  const [category, setCategory] = useState('all');
  const courses = selectCourses(data ?? [], category);

  function renderFallback() {
    if (isLoading) return <CourseListSkeleton />;
    if (isError) {
      return <ErrorState title={t('loadFailed')} message={t('loadFailedHint')} onRetry={refetch} />;
    }
    const action =
      data.length > 0
        ? { label: t('empty.showAll'), onPress: () => setCategory('all') }
        : { label: t('empty.refresh'), loading: isFetching, onPress: () => refetch() };
    return (
      <EmptyState
        icon="play-box-multiple-outline"
        title={t(`empty.${category}`)}
        message={t('empty.message')}
        action={action}
      />
    );
  }

  return (
    <Screen scrollable={false}>
      <View style={styles.header}>
        <OfflineBanner />
        <LargeTitle title={t('title')} trailing={<TimetableButton />} />
        <SegmentedControl
          label={t('categoryLabel')}
          options={categories.map((value) => ({ value, label: t(`category.${value}`) }))}
          value={category}
          onChange={setCategory}
        />
      </View>
      {courses.length > 0 ? (
        <CourseList key={category} courses={courses} />
      ) : (
        <ScrollView contentContainerStyle={styles.fallback}>{renderFallback()}</ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  fallback: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
