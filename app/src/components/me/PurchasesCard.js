import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { RestoreResultSheet } from '../purchases/RestoreResultSheet';
import { ListCard, ListRow } from '../ui';

export function PurchasesCard() {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const { restore, isRestoring, result, clearResult } = useRestorePurchases();
  return (
    <>
      <ListCard>
        <ListRow
          icon="receipt-text-outline"
          title={t('title')}
          onPress={() => navigation.navigate('Purchases')}
        />
        <ListRow
          icon="restore"
          title={t('restore.action')}
          value={isRestoring ? t('restore.running') : undefined}
          showsChevron={false}
          disabled={isRestoring}
          onPress={restore}
        />
      </ListCard>
      <RestoreResultSheet result={result} onClose={clearResult} />
    </>
  );
}
