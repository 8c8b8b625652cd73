import { useTranslation } from 'react-i18next';
import { useSubjectName } from '../../hooks/useSubjectName';
import { Panel } from '../ui';
import { CourseCover } from './CourseCover';
import styles from './courses.module.css';

export function CourseSummary({ course }) {
  const { t } = useTranslation('courses');
  const getSubjectName = useSubjectName();
  const teacherNames = course.teachers.map((teacher) => teacher.displayName);
  const properties = [
    [t('subject'), getSubjectName(course.subject)],
    [t('teachers'), teacherNames.join(' · ') || t('noTeacher')],
    [t('price'), course.priceLabel || t('free')],
    [t('productId'), course.productId],
    [t('roster.title'), course.ownerCount],
  ].filter(([, value]) => value !== undefined);
  return (
    <Panel>
      <div className={styles.summary}>
        <CourseCover coverUrl={course.coverUrl} subject={course.subject} width={168} />
        <div className={styles.summaryText}>
          {course.description && <p>{course.description}</p>}
          <dl className={styles.properties}>
            {properties.map(([label, value]) => (
              <div key={label}>
                <dt>{label}</dt>
                <dd>{value}</dd>
              </div>
            ))}
          </dl>
        </div>
      </div>
    </Panel>
  );
}
