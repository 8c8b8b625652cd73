import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useEnqueue } from '../../hooks/useEnqueue';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useStartPractice } from '../../hooks/useStartPractice';
import { planTickRequest } from '../../storage/requestKinds';
import { ListCard, showToast } from '../ui';
import { StudyTimerSheet } from './StudyTimerSheet';
import { TaskRow } from './TaskRow';

/** One day's tasks. A row opens the work that it names, and its checkbox queues a tick. */
export function TaskList({ tasks }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const enqueue = useEnqueue();
  const openSession = useOpenSession();
  const startPractice = useStartPractice();
  const [timerTask, setTimerTask] = useState(null);

  async function setDone(task, done) {
    try {
      await enqueue(planTickRequest, { taskId: task.id, done });
      if (done) haptics.notifySuccess();
      setTimerTask(null);
    } catch {
      showToast({ message: t('task.tickFailed'), icon: 'alert-circle-outline' });
    }
  }

  const openersByKind = {
    session: ({ refId }) => openSession({ id: refId }),
    study: setTimerTask,
    drill: ({ id, subject, refId }) => startPractice({ taskId: id, subject, chapterIds: [refId] }),
    mixed: ({ id, subject }) => startPractice({ taskId: id, subject }),
    paper: ({ subject }) => navigation.navigate('MockPapers', { subject }),
    review: ({ id, subject }) =>
      startPractice({ taskId: id, subject, wrongOnly: true, isRedo: true }),
  };

  return (
    <>
      <ListCard>
        {tasks.map((task) => (
          <TaskRow
            key={task.id}
            task={task}
            onOpen={openersByKind[task.kind]}
            onToggle={() => setDone(task, !task.done)}
          />
        ))}
      </ListCard>
      {timerTask && (
        <StudyTimerSheet
          task={timerTask}
          onDone={() => setDone(timerTask, true)}
          onClose={() => setTimerTask(null)}
        />
      )}
    </>
  );
}
