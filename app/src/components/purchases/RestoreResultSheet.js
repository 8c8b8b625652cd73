import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../locales/errorMessages';
import { Banner, BottomSheet, Button, EmptyState } from '../ui';

/** What Restore purchases brought back, and why it left anything out. Hidden without `result`. */
export function RestoreResultSheet({ result, onClose }) {
  const { t } = useTranslation('purchases');
  if (!result) return null;
  const count = result.courseIds.length;
  const hasRefusals = result.refusalCodes.length > 0;
  return (
    <BottomSheet
      visible
      title={t('restore.action')}
      onClose={onClose}
      footer={<Button label={t('restore.close')} onPress={onClose} />}
    >
      {count > 0 ? (
        <EmptyState
          icon="check-circle-outline"
          tone="success"
          title={t('restore.restored', { count })}
          message={t('restore.restoredMessage')}
        />
      ) : (
        <EmptyState
          icon="receipt-text-outline"
          title={t('restore.none')}
          message={!hasRefusals && t('restore.noneMessage')}
        />
      )}
      {result.refusalCodes.map((code) => (
        <Banner key={code} icon="alert-circle-outline" message={getErrorMessage({ code })} />
      ))}
    </BottomSheet>
  );
}
