import { Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { ActionBar, UnsavedChangesGuard } from '../ui';

/** Keeps the save buttons in view, and asks before unsaved changes are left. */
export function SaveBar({ isDirty, status, children }) {
  const { t } = useTranslation('questions');
  const statusText = isDirty ? (
    <Typography.Text strong>{t('editor.unsaved')}</Typography.Text>
  ) : (
    <Typography.Text type="secondary">{status}</Typography.Text>
  );
  return (
    <ActionBar status={statusText}>
      {children}
      <UnsavedChangesGuard isDirty={isDirty} />
    </ActionBar>
  );
}
