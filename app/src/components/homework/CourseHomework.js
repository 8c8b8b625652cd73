import { useTranslation } from 'react-i18next';
import { splitHomework } from '../../domain/homework';
import { useHomeworkList } from '../../hooks/useHomeworkList';
import { EmptyState } from '../ui';
import { HomeworkCard } from './HomeworkCard';
import { HomeworkFallback } from './HomeworkFallback';

/** The Homework tab of a course. */
export function CourseHomework({ course }) {
  const { t } = useTranslation('homework');
  const query = useHomeworkList();
  if (!course.isOwned) {
    const key = course.isTeaching ? 'empty.teaching' : 'empty.locked';
    return (
      <EmptyState icon="lock-outline" title={t(`${key}.title`)} message={t(`${key}.message`)} />
    );
  }
  if (!query.data) return <HomeworkFallback query={query} />;

  const { open, submitted } = splitHomework(
    query.data.filter(({ courseId }) => courseId === course.id),
  );
  if (open.length + submitted.length === 0) {
    return (
      <EmptyState
        icon="clipboard-edit-outline"
        title={t('empty.course.title')}
        message={t('empty.course.message')}
      />
    );
  }
  return [...open, ...submitted].map((homework) => (
    <HomeworkCard key={homework.id} homework={homework} />
  ));
}
