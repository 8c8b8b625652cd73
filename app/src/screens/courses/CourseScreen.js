import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseFrame } from '../../components/courses/CourseFrame';
import { CourseHeading } from '../../components/courses/CourseHeading';
import { EnrolFooter } from '../../components/courses/EnrolFooter';
import { MaterialList } from '../../components/courses/MaterialList';
import { Syllabus } from '../../components/courses/Syllabus';
import { CourseHomework } from '../../components/homework/CourseHomework';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { ErrorState, Header, Screen, SegmentedControl, SkeletonList } from '../../components/ui';
import { hasCourseAccess } from '../../domain/course';
import { useCourse } from '../../hooks/useCourse';

const sectionNames = ['syllabus', 'materials', 'homework'];

/** Course detail. The route's parameter is `courseId`. */
export function CourseScreen({ route }) {
  const { t } = useTranslation('courses');
  const { data, isLoading, error, refetch } = useCourse(route.params.courseId);
  const [section, setSection] = useState('syllabus');

  if (!data) {
    return (
      <Screen header={<Header title={t('course')} />}>
        <OfflineBanner />
        {isLoading ? (
          <SkeletonList count={6} />
        ) : (
          <ErrorState title={t('courseLoadFailed')} error={error} onRetry={refetch} />
        )}
      </Screen>
    );
  }

  const { course, sessions, materials } = data;
  const isLocked = !hasCourseAccess(course);
  return (
    <CourseFrame course={course} footer={isLocked && <EnrolFooter course={course} />}>
      <OfflineBanner />
      <CourseHeading course={course} />
      <SegmentedControl
        label={t('sectionLabel')}
        options={sectionNames.map((value) => ({ value, label: t(`section.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'syllabus' && <Syllabus sessions={sessions} isLocked={isLocked} />}
      {section === 'materials' && <MaterialList materials={materials} isLocked={isLocked} />}
      {section === 'homework' && <CourseHomework course={course} />}
    </CourseFrame>
  );
}
