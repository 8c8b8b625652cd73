import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext';
import { ListRow } from '../ui';
import { NameSheet } from './NameSheet';

export function NameRow() {
  const { t } = useTranslation('me');
  const { user } = useAuth();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="account-outline"
        title={t('name.title')}
        value={user.displayName}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NameSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
