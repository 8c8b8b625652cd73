import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { ConfirmDialog, ListRow, showErrorToast, showToast } from '../ui';

export function DeleteAccountRow() {
  const { t } = useTranslation('me');
  const { deleteAccount } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast({ message: t('deleteAccount.done') }),
    onError: (error) => showErrorToast(error),
  });
  return (
    <>
      <ListRow
        destructive
        icon="trash-can-outline"
        title={t('deleteAccount.title')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        loading={deletion.isPending}
        title={t('deleteAccount.question')}
        message={t('deleteAccount.message')}
        confirmLabel={t('deleteAccount.confirm')}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
