import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { reinstateUser, suspendUser } from '../../api/userApi';
import { useAuth } from '../../context/AuthContext';
import { useChange } from '../../hooks/useChange';
import { useConfirm } from '../../hooks/useConfirm';
import { RowMenu } from '../ui';

export function UserMenu({ user, onChangeRole }) {
  const { t } = useTranslation('users');
  const isCurrentUser = useAuth().user.id === user.id;
  const navigate = useNavigate();
  const change = useChange(['users']);
  const confirm = useConfirm();
  const isActive = user.state === 'active';
  const action = isActive ? 'suspend' : 'reinstate';

  function confirmStateChange() {
    confirm({
      title: t(`${action}.title`, { name: user.displayName }),
      message: t(`${action}.message`),
      actionLabel: t(`${action}.action`),
      successMessage: t(`${action}.done`, { name: user.displayName }),
      isDanger: isActive,
      onConfirm: () => change(isActive ? suspendUser : reinstateUser, user.id),
    });
  }

  const items = [
    { key: 'role', label: t('changeRole.action'), onClick: onChangeRole },
    { key: 'history', label: t('history'), onClick: () => navigate(`/audit?targetId=${user.id}`) },
    { type: 'divider' },
    {
      key: action,
      label: t(`${action}.action`),
      danger: isActive,
      disabled: isCurrentUser,
      onClick: confirmStateChange,
    },
  ];
  return <RowMenu name={user.displayName} items={items} />;
}
