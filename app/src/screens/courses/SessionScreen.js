import { useTranslation } from 'react-i18next';
import { EnrolFooter } from '../../components/courses/EnrolFooter';
import { MaterialList } from '../../components/courses/MaterialList';
import { SessionNotice } from '../../components/courses/SessionNotice';
import { SessionSummary } from '../../components/courses/SessionSummary';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { ErrorState, Header, Screen, SectionHeader, SkeletonList } from '../../components/ui';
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
  const header = <Header title={t('session')} />;

  if (!session) {
    return (
      <Screen header={header}>
        <OfflineBanner />
        {isLoading ? (
          <SkeletonList count={3} />
        ) : (
          <ErrorState title={t('sessionLoadFailed')} error={error} onRetry={refreshCourses} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={!hasAccess && <EnrolFooter course={course} />}
      onRefresh={refreshCourses}
    >
      <OfflineBanner />
      <SessionNotice session={session} isLocked={!hasAccess} />
      <SessionSummary session={session} course={course} />
      {materials.length > 0 && (
        <>
          <SectionHeader title={t('section.materials')} />
          <MaterialList materials={materials} isLocked={!hasAccess} />
        </>
      )}
    </Screen>
  );
}
