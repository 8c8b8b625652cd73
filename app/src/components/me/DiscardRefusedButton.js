import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestQueue } from '../../hooks/useRequestQueue';
import { Button, ConfirmDialog, showErrorToast } from '../ui';

export function DiscardRefusedButton() {
  const { t } = useTranslation('me');
  const { refusedCount, discardRefused } = useRequestQueue();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    discardRefused().catch(showErrorToast);
  }

  return (
    <>
      <Button
        label={t('sync.discard.action', { count: refusedCount })}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('sync.discard.title', { count: refusedCount })}
        message={t('sync.discard.message')}
        confirmLabel={t('sync.discard.confirm')}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
