import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGeneratePlan } from '../../hooks/useGeneratePlan';
import { ConfirmDialog, IconButton } from '../ui';

export function RegenerateButton() {
  const { t } = useTranslation('plan');
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const { generate, isGenerating } = useGeneratePlan({ onSettled: closeDialog });

  return (
    <>
      <IconButton
        icon="refresh"
        label={t('regenerate.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('regenerate.title')}
        message={t('regenerate.message')}
        confirmLabel={t('regenerate.confirm')}
        loading={isGenerating}
        onConfirm={generate}
        onCancel={closeDialog}
      />
    </>
  );
}
