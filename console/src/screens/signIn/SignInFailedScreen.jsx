import { useRouteError } from 'react-router';
import { SignInScreen } from './SignInScreen';

export function SignInFailedScreen() {
  return <SignInScreen error={useRouteError()} />;
}
