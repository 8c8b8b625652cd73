import { useTranslation } from 'react-i18next';
import { OwnedSession } from '../../components/session/OwnedSession';
import { UnavailableSession } from '../../components/session/UnavailableSession';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { ErrorState, Header, Screen, SkeletonList } from '../../components/ui';
import { useCourseSession } from '../../hooks/useCourseSession';
import { useRefreshCourses } from '../../hooks/useRefreshCourses';

/** One session. The route's parameters are `sessionId` and, where it is known, `courseId`. */
export function SessionScreen({ route }) {
  const { t } = useTranslation('courses');
  const refreshCourses = useRefreshCourses();
  const { session, course, materials, hasAccess, isLoading, error } = useCourseSession(
    route.params.sessionId,
    route.params.courseId,
  );

  if (!session) {
    return (
      <Screen header={<Header title={t('session')} />}>
        <OfflineBanner />
        {isLoading ? (
          <SkeletonList count={3} />
        ) : (
          <ErrorState title={t('sessionLoadFailed')} error={error} onRetry={refreshCourses} />
        )}
      </Screen>
    );
  }

  if (!hasAccess) {
    return <UnavailableSession session={session} course={course} materials={materials} isLocked />;
  }
  return <OwnedSession key={session.id} session={session} course={course} materials={materials} />;
}
