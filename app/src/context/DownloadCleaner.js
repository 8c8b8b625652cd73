import { useEffect } from 'react';
import { isDownloadAllowed } from '../domain/playback';
import { useCourse } from '../hooks/useCourse';
import { useDownloadItems } from '../hooks/useDownloadItems';
import { useUserData } from './UserDataContext';

function CourseDownloadCleaner({ courseId, items }) {
  const { downloads } = useUserData();
  const { data: detail, error } = useCourse(courseId);
  // The server hides an unpublished course from a user who no longer owns it.
  const isCourseHidden = error?.code === 'course_not_found';

  useEffect(() => {
    items
      .filter((item) => item.courseId === courseId)
      .filter((item) => isCourseHidden || (detail && !isDownloadAllowed(item, detail)))
      .forEach(({ name }) =>
        downloads.removeFile(name).catch((cause) => console.warn(`${name} not removed`, cause)),
      );
  }, [downloads, items, courseId, detail, isCourseHidden]);

  return null;
}

/** Keeps each course with downloads fresh, and removes those of revoked courses and deleted materials. */
export function DownloadCleaner() {
  const { items, courseIds } = useDownloadItems();
  return courseIds.map((courseId) => (
    <CourseDownloadCleaner key={courseId} courseId={courseId} items={items} />
  ));
}
