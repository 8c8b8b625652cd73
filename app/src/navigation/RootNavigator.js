import { useEffect } from 'react';
import { showErrorToast } from '../components/ui';
import { useAuth } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import { reconcileNotifications } from '../services/reconcileNotifications';
import { SignedInNavigator } from './SignedInNavigator';
import { Stack } from './Stack';
import { TeacherNavigator } from './TeacherNavigator';

const signedOutRoutes = [
  { name: 'SignIn', getComponent: () => require('../screens/signIn/SignInScreen').SignInScreen },
];

export function RootNavigator() {
  const { user } = useAuth();
  const { notifier } = useServices();

  // However the session ended, a signed-out phone keeps no notification.
  useEffect(() => {
    if (!user) reconcileNotifications(notifier, []).catch(showErrorToast);
  }, [notifier, user]);

  if (!user) return <Stack routes={signedOutRoutes} />;
  if (user.role === 'teacher') return <TeacherNavigator key={user.id} />;
  return <SignedInNavigator key={user.id} />;
}
