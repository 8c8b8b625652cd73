import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TaskList } from '../plan/TaskList';
import { Banner, SectionHeader } from '../ui';

export function TodayTasks({ tasks }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <>
      <View>
        <SectionHeader
          title={t('todaysTasks')}
          action={{ label: t('fullPlan'), onPress: () => navigation.navigate('Plan') }}
        />
        <TaskList tasks={tasks} />
      </View>
      {tasks.every((task) => task.done) && (
        <Banner tone="success" icon="party-popper" message={t('allDone')} />
      )}
    </>
  );
}
