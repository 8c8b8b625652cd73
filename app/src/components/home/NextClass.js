import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findNextSession, hasCourseAccess } from '../../domain/course';
import { useCourses } from '../../hooks/useCourses';
import { useNow } from '../../hooks/useNow';
import { useOwnedSessions } from '../../hooks/useOwnedSessions';
import { useRefreshCourses } from '../../hooks/useRefreshCourses';
import { Card, EmptyState, IconCircle, ListCard, ListRow, SkeletonList } from '../ui';
import { NextClassCard } from './NextClassCard';

/** Home's next class, or why there is none. */
export function NextClass() {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const refreshCourses = useRefreshCourses();
  const coursesQuery = useCourses();
  const sessionsQuery = useOwnedSessions();
  const now = useNow();
  const session = findNextSession(sessionsQuery.data ?? [], now);
  const openCourses = () => navigation.navigate('Courses');

  if (session) {
    const course = coursesQuery.data?.find(({ id }) => id === session.courseId);
    return <NextClassCard session={session} coverUrl={course?.coverUrl} now={now} />;
  }
  if (coursesQuery.isLoading || sessionsQuery.isLoading) return <SkeletonList count={1} />;
  if (coursesQuery.isError || sessionsQuery.isError) {
    return (
      <ListCard>
        <ListRow
          leading={<IconCircle icon="cloud-alert-outline" tone="danger" />}
          title={t('home.loadFailed')}
          subtitle={t('home.tapToRetry')}
          onPress={refreshCourses}
        />
      </ListCard>
    );
  }
  if (coursesQuery.data.some(hasCourseAccess)) {
    return (
      <ListCard>
        <ListRow
          leading={<IconCircle icon="calendar-check-outline" />}
          title={t('home.noUpcomingTitle')}
          subtitle={t('home.noUpcomingMessage')}
          onPress={openCourses}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <EmptyState
        icon="play-box-multiple-outline"
        title={t('home.emptyTitle')}
        message={t('home.emptyMessage')}
        action={{ label: t('home.browse'), onPress: openCourses }}
      />
    </Card>
  );
}
