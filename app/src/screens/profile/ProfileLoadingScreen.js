import { SignOutRow } from '../../components/me/SignOutRow';
import { ErrorState, ListCard, Screen, SkeletonList } from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';

/** Shown on a device's first launch, until it is known whether the user has a profile. */
export function ProfileLoadingScreen() {
  const { isError, error, refetch } = useProfile();
  if (!isError)
    return (
      <Screen>
        <SkeletonList />
      </Screen>
    );
  return (
    <Screen>
      <ErrorState error={error} onRetry={refetch} />
      <ListCard>
        <SignOutRow />
      </ListCard>
    </Screen>
  );
}
