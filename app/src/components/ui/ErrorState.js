import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../locales/errorMessages';
import { EmptyState } from './EmptyState';

/** A failed load. It shows `message`, or else the translation of `error`. */
export function ErrorState({ title, message, error, onRetry, style }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title={title ?? t('loadFailed')}
      message={message ?? getErrorMessage(error)}
      action={{ label: t('tryAgain'), onPress: () => onRetry() }}
      style={style}
    />
  );
}
