import { PlusOutlined, VideoCameraOutlined } from '@ant-design/icons';
import { Button } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { CourseDialog } from '../../components/courses/CourseDialog';
import { CourseTable } from '../../components/courses/CourseTable';
import { EmptyState, PageHeader, QueryState } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useCourses } from '../../hooks/useCourses';

export function CoursesScreen() {
  const { t } = useTranslation('courses');
  const { role } = useAuth().user;
  const navigate = useNavigate();
  const courses = useCourses();
  const [isCreating, setIsCreating] = useState(false);
  const createButton = role === 'admin' && (
    <Button type="primary" icon={<PlusOutlined aria-hidden />} onClick={() => setIsCreating(true)}>
      {t('newCourse')}
    </Button>
  );
  const empty = (
    <EmptyState icon={<VideoCameraOutlined />} title={t('none')} message={t(`noneHint.${role}`)} />
  );
  return (
    <>
      <PageHeader
        title={t('title')}
        description={t(`description.${role}`)}
        actions={createButton}
      />
      <QueryState query={courses} isEmpty={(items) => items.length === 0} empty={empty}>
        {(items) => <CourseTable courses={items} />}
      </QueryState>
      {isCreating && (
        <CourseDialog
          onCreated={(course) => navigate(`/courses/${course.id}`)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
