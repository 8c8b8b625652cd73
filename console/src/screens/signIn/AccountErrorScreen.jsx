import { Button } from 'antd';
import { useTranslation } from 'react-i18next';
import { EntryLayout } from '../../components/layout/EntryLayout';
import { getErrorMessage } from '../../locales/errorMessages';

/** Shown when `userQuery` fails, before there is a role to build the menu from. */
export function AccountErrorScreen({ userQuery }) {
  const { t } = useTranslation('signIn');
  return (
    <EntryLayout title={t('accountError')} message={getErrorMessage(userQuery.error)}>
      <Button type="primary" size="large" onClick={() => userQuery.refetch()}>
        {t('tryAgain')}
      </Button>
    </EntryLayout>
  );
}
