import { App } from 'antd';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';

/**
 * Returns `confirm({title, message, actionLabel, cancelLabel, successMessage, isDanger, onConfirm})`.
 * The dialog waits for `onConfirm`, then a toast shows the error or the optional `successMessage`.
 */
export function useConfirm() {
  const { t } = useTranslation();
  const { modal } = App.useApp();
  const { showSuccess, showError } = useFeedback();
  return function confirm({
    title,
    message,
    actionLabel,
    cancelLabel = t('cancel'),
    successMessage,
    isDanger,
    onConfirm,
  }) {
    modal.confirm({
      title,
      content: message,
      icon: null,
      centered: true,
      okText: actionLabel,
      okButtonProps: { danger: isDanger },
      cancelText: cancelLabel,
      focusable: { autoFocusButton: isDanger ? 'cancel' : 'ok' },
      async onOk() {
        try {
          await onConfirm();
          if (successMessage) showSuccess(successMessage);
        } catch (error) {
          showError(error);
        }
      },
    });
  };
}
