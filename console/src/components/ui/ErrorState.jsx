import { WarningOutlined } from '@ant-design/icons';
import { Button } from 'antd';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../locales/errorMessages';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      role="alert"
      tone="danger"
      icon={<WarningOutlined />}
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={<Button onClick={() => onRetry()}>{t('tryAgain')}</Button>}
    />
  );
}
