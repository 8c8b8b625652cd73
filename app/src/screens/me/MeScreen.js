import { LargeTitle, Screen } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';

export function MeScreen() {
  const { user } = useAuth();
  return (
    <Screen>
      <LargeTitle title={user.displayName} />
    </Screen>
  );
}
