import { UserAddOutlined } from '@ant-design/icons';
import { Button, Tabs } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/ui';
import { InvitationPanel } from '../../components/users/InvitationPanel';
import { InviteDialog } from '../../components/users/InviteDialog';
import { UserTable } from '../../components/users/UserTable';
import { useUrlFilters } from '../../hooks/useUrlFilters';

export function UsersScreen() {
  const { t } = useTranslation('users');
  const filters = useUrlFilters(['tab']);
  const [isInviting, setIsInviting] = useState(false);
  const inviteButton = (
    <Button
      type="primary"
      icon={<UserAddOutlined aria-hidden />}
      onClick={() => setIsInviting(true)}
    >
      {t('invite.title')}
    </Button>
  );
  return (
    <>
      <PageHeader title={t('title')} description={t('description')} actions={inviteButton} />
      <Tabs
        destroyOnHidden
        activeKey={filters.values.tab === 'invitations' ? 'invitations' : 'accounts'}
        onChange={(tab) => filters.update({ tab })}
        items={[
          { key: 'accounts', label: t('accounts'), children: <UserTable /> },
          { key: 'invitations', label: t('invitations'), children: <InvitationPanel /> },
        ]}
      />
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
    </>
  );
}
