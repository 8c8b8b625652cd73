import { useAuth } from '../context/AuthContext';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { stackRoutes } from './routes';
import { Stack } from './Stack';
import { Tabs } from './Tabs';

const signedOutRoutes = [{ name: 'SignIn', component: SignInScreen }];
const readyRoutes = [{ name: 'Tabs', component: Tabs }, ...stackRoutes];

export function RootNavigator() {
  const { user } = useAuth();
  return <Stack key={user?.id} routes={user ? readyRoutes : signedOutRoutes} />;
}
