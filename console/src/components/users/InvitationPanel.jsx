import { MailOutlined } from '@ant-design/icons';
import { useQuery } from '@tanstack/react-query';
import { Flex, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { fetchInvitations, revokeInvitation } from '../../api/userApi';
import { useApiClient } from '../../hooks/useApiClient';
import { useChange } from '../../hooks/useChange';
import { useConfirm } from '../../hooks/useConfirm';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useFeedback } from '../../hooks/useFeedback';
import { useInvite } from '../../hooks/useInvite';
import { EmptyState, IconCircle, ListTable, Panel, QueryState, RowMenu } from '../ui';
import { RoleBadge } from './RoleBadge';

export function InvitationPanel() {
  const { t } = useTranslation('users');
  const client = useApiClient();
  const formatDate = useDateFormat();
  const change = useChange(['invitations']);
  const confirm = useConfirm();
  const invite = useInvite();
  const { showError } = useFeedback();
  const invitations = useQuery({
    queryKey: ['invitations'],
    queryFn: () => fetchInvitations(client),
  });

  function confirmRevoke({ id, email }) {
    confirm({
      title: t('revoke.title', { email }),
      message: t('revoke.message'),
      actionLabel: t('revoke.action'),
      successMessage: t('revoke.done'),
      isDanger: true,
      onConfirm: () => change(revokeInvitation, id),
    });
  }

  function renderEmail(email) {
    return (
      <Flex align="center" gap={12}>
        <IconCircle size={36}>
          <MailOutlined />
        </IconCircle>
        <Typography.Text strong>{email}</Typography.Text>
      </Flex>
    );
  }

  function renderMenu(invitation) {
    const items = [
      {
        key: 'resend',
        label: t('invite.resend'),
        onClick: () => invite(invitation).catch(showError),
      },
      {
        key: 'revoke',
        label: t('revoke.action'),
        danger: true,
        onClick: () => confirmRevoke(invitation),
      },
    ];
    return <RowMenu name={invitation.email} items={items} />;
  }

  const columns = [
    { title: t('email'), dataIndex: 'email', render: renderEmail },
    {
      title: t('role'),
      dataIndex: 'role',
      width: 140,
      render: (role) => <RoleBadge role={role} />,
    },
    {
      title: t('invite.expires'),
      dataIndex: 'expiresAt',
      width: 220,
      render: (at) => formatDate(at, 'dateTime'),
    },
    { title: t('actions'), key: 'actions', align: 'right', width: 88, render: renderMenu },
  ];
  return (
    <QueryState
      query={invitations}
      isEmpty={(items) => items.length === 0}
      empty={
        <EmptyState
          icon={<MailOutlined />}
          title={t('invite.none')}
          message={t('invite.noneHint')}
        />
      }
    >
      {(items) => (
        <Panel isFlush>
          <ListTable columns={columns} rows={items} />
        </Panel>
      )}
    </QueryState>
  );
}
