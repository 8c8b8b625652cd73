import { useHomeworkList } from '../../hooks/useHomeworkList';
import { HomeworkCard } from './HomeworkCard';

/** The homework that is set on one session, if any. */
export function SessionHomework({ sessionId }) {
  const homeworkList = useHomeworkList().data ?? [];
  return homeworkList
    .filter((homework) => homework.sessionId === sessionId)
    .map((homework) => <HomeworkCard key={homework.id} homework={homework} />);
}
