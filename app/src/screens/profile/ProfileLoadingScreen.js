import { ErrorState, Screen, SkeletonList } from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';

/** Shown on a device's first launch, until it is known whether the user has a profile. */
export function ProfileLoadingScreen() {
  const { isError, error, refetch } = useProfile();
  return (
    <Screen>{isError ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />}</Screen>
  );
}
