import { useTranslation } from 'react-i18next';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { RestoreResultSheet } from '../purchases/RestoreResultSheet';
import { ListRow } from '../ui';

export function RestorePurchasesRow() {
  const { t } = useTranslation('purchases');
  const { restore, isRestoring, result, clearResult } = useRestorePurchases();
  return (
    <>
      <ListRow
        icon="restore"
        title={t('restore.action')}
        value={isRestoring ? t('restore.running') : undefined}
        showsChevron={false}
        disabled={isRestoring}
        onPress={restore}
      />
      <RestoreResultSheet result={result} onClose={clearResult} />
    </>
  );
}
