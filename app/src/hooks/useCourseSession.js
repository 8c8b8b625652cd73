import { fetchSession } from '../api/courseApi';
import { hasCourseAccess } from '../domain/course';
import { useCachedQuery } from './useCachedQuery';
import { useCourse } from './useCourse';
import { useOwnedSessions } from './useOwnedSessions';

/**
 * A session with its `course` and its own `materials`. An owned session shows before its course
 * has loaded, so `course` may be undefined while `hasAccess` is true.
 */
export function useCourseSession(sessionId, knownCourseId) {
  const isRequested = (session) => session.id === sessionId;
  const ownedSession = useOwnedSessions().data?.find(isRequested);
  const cachedCourseId = knownCourseId ?? ownedSession?.courseId;
  const lookupQuery = useCachedQuery({
    queryKey: ['courses', 'session', sessionId],
    fetchData: (client) => fetchSession(client, sessionId),
    enabled: cachedCourseId === undefined,
  });
  const courseQuery = useCourse(cachedCourseId ?? lookupQuery.data?.courseId);
  const detail = courseQuery.data;
  const session = detail?.sessions.find(isRequested) ?? ownedSession;

  return {
    session,
    course: detail?.course,
    materials: detail?.materials.filter((material) => material.sessionId === sessionId) ?? [],
    hasAccess: detail ? hasCourseAccess(detail.course) : ownedSession !== undefined,
    isLoading: !session && (lookupQuery.isLoading || courseQuery.isLoading),
    error: courseQuery.error ?? lookupQuery.error,
  };
}
