import { Tabs } from 'antd';
import { useTranslation } from 'react-i18next';
import { useParams, useSearchParams } from 'react-router';
import { CourseActions } from '../../components/courses/CourseActions';
import { CourseSummary } from '../../components/courses/CourseSummary';
import { courseTabs } from '../../components/courses/courseTabs';
import { PublicationBadge } from '../../components/courses/PublicationBadge';
import { PageHeader, QueryState } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useCourse } from '../../hooks/useCourses';
import { UnavailablePageScreen } from '../error/UnavailablePageScreen';

export function CourseScreen() {
  const { t } = useTranslation('courses');
  const isAdmin = useAuth().user.role === 'admin';
  const query = useCourse(useParams().courseId);
  const parentLink = { to: '/courses', label: t('title') };
  const [searchParams, setSearchParams] = useSearchParams();
  const activeTab = courseTabs.find(({ key }) => key === searchParams.get('tab')) ?? courseTabs[0];

  function renderCourse(detail) {
    const { course } = detail;
    return (
      <>
        <PageHeader
          parent={parentLink}
          title={course.title}
          badge={<PublicationBadge course={course} />}
          actions={isAdmin && <CourseActions course={course} />}
        />
        <CourseSummary course={course} />
        <Tabs
          destroyOnHidden
          activeKey={activeTab.key}
          onChange={(tab) => setSearchParams({ tab }, { replace: true, preventScrollReset: true })}
          items={courseTabs.map(({ key, label, Component }) => ({
            key,
            label: t(label),
            children: <Component {...detail} />,
          }))}
        />
      </>
    );
  }

  if (query.error?.isTransient === false) return <UnavailablePageScreen reason="notFound" />;
  return (
    <>
      {!query.data && <PageHeader title={t('course')} parent={parentLink} />}
      <QueryState query={query}>{renderCourse}</QueryState>
    </>
  );
}
