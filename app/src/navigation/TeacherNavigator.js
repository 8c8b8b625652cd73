import { useAccountSync } from '../hooks/useAccountSync';
import { TeacherHomeScreen } from '../screens/teacher/TeacherHomeScreen';
import { stackRoutes } from './routes';
import { Stack } from './Stack';

const teacherRoutes = [{ name: 'TeacherHome', component: TeacherHomeScreen }, ...stackRoutes];

/** A teacher has no study profile, so there is no onboarding and there are no tabs. */
export function TeacherNavigator() {
  useAccountSync();
  return <Stack routes={teacherRoutes} />;
}
