import { useTranslation } from 'react-i18next';
import { PurchaseList } from '../../components/purchases/PurchaseList';
import { RestoreButton } from '../../components/purchases/RestoreButton';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { ErrorState, Header, Screen, SkeletonList } from '../../components/ui';
import { usePurchases } from '../../hooks/usePurchases';
import { useRefresh } from '../../hooks/useRefresh';

export function PurchasesScreen() {
  const { t } = useTranslation('purchases');
  const { data, isLoading, isError, error, refetch } = usePurchases();
  const refresh = useRefresh();
  return (
    <Screen header={<Header title={t('title')} />} footer={<RestoreButton />} onRefresh={refresh}>
      <OfflineBanner />
      {isLoading && <SkeletonList count={3} />}
      {isError && <ErrorState title={t('loadFailed')} error={error} onRetry={refetch} />}
      {data && <PurchaseList purchases={data} />}
    </Screen>
  );
}
