import { useAuth } from '../context/AuthContext';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { SignedInNavigator } from './SignedInNavigator';
import { Stack } from './Stack';

const signedOutRoutes = [{ name: 'SignIn', component: SignInScreen }];

export function RootNavigator() {
  const { user } = useAuth();
  return user ? <SignedInNavigator key={user.id} /> : <Stack routes={signedOutRoutes} />;
}
