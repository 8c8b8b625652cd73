import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TaskList } from '../plan/TaskList';
import { Banner, SectionHeader } from '../ui';

export function TodayTasks({ tasks }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title={t('todaysTasks')}
        action={{ label: t('fullPlan'), onPress: () => navigation.navigate('Plan') }}
      />
      <TaskList tasks={tasks} />
      {tasks.every((task) => task.done) && (
        <Banner tone="success" icon="party-popper" message={t('allDone')} />
      )}
    </>
  );
}
