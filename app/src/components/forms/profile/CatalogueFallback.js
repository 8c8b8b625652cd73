import { useTranslation } from 'react-i18next';
import { ErrorState, Header, Screen, SkeletonList } from '../../ui';

/** Stands in for the profile form while `subjectsQuery` is loading or has failed. */
export function CatalogueFallback({ subjectsQuery, headerProps }) {
  const { t } = useTranslation('profile');
  const { isError, error, refetch } = subjectsQuery;
  return (
    <Screen header={<Header title={t('title')} {...headerProps} />}>
      {isError ? (
        <ErrorState title={t('loadFailed')} error={error} onRetry={refetch} />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
