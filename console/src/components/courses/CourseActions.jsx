import { Button } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { publishCourse, unpublishCourse } from '../../api/courseApi';
import { useConfirm } from '../../hooks/useConfirm';
import { useCourseChange } from '../../hooks/useCourses';
import { CourseDialog } from './CourseDialog';

export function CourseActions({ course }) {
  const { t } = useTranslation('courses');
  const change = useCourseChange();
  const confirm = useConfirm();
  const [isEditing, setIsEditing] = useState(false);
  const action = course.published ? 'unpublish' : 'publish';

  function confirmPublicationChange() {
    confirm({
      title: t(`${action}.title`, { title: course.title }),
      message: t(`${action}.message`),
      actionLabel: t(`${action}.action`),
      successMessage: t(`${action}.done`),
      isDanger: course.published,
      onConfirm: () => change(course.published ? unpublishCourse : publishCourse, course.id),
    });
  }

  return (
    <>
      <Button onClick={() => setIsEditing(true)}>{t('editCourse')}</Button>
      <Button type={course.published ? 'default' : 'primary'} onClick={confirmPublicationChange}>
        {t(`${action}.action`)}
      </Button>
      {isEditing && <CourseDialog course={course} onClose={() => setIsEditing(false)} />}
    </>
  );
}
