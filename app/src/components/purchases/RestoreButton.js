import { useTranslation } from 'react-i18next';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { Button } from '../ui';
import { RestoreResultSheet } from './RestoreResultSheet';

export function RestoreButton() {
  const { t } = useTranslation('purchases');
  const { restore, isRestoring, result, clearResult } = useRestorePurchases();
  return (
    <>
      <Button
        variant="secondary"
        icon="restore"
        label={t('restore.action')}
        loading={isRestoring}
        onPress={restore}
      />
      <RestoreResultSheet result={result} onClose={clearResult} />
    </>
  );
}
