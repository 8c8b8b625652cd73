import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchUsers } from '../../api/userApi';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { Badge, FilterSelect, PagedTable, Person, SearchFilter } from '../ui';
import { RoleBadge, roleTones } from './RoleBadge';
import { RoleDialog } from './RoleDialog';
import { UserMenu } from './UserMenu';

const stateTones = { active: 'success', suspended: 'danger' };

export function UserTable() {
  const { t } = useTranslation('users');
  const formatDate = useDateFormat();
  const filters = useUrlFilters(['search', 'role', 'state']);
  const users = usePagedQuery('users', fetchUsers, filters);
  const [editedUser, setEditedUser] = useState(null);

  function listOptions(tones, keyPrefix) {
    return Object.keys(tones).map((value) => ({ value, label: t(`${keyPrefix}.${value}`) }));
  }

  const toolbar = (
    <>
      <SearchFilter filters={filters} label={t('searchLabel')} />
      <FilterSelect
        filters={filters}
        name="role"
        label={t('role')}
        options={listOptions(roleTones, 'roles')}
      />
      <FilterSelect
        filters={filters}
        name="state"
        label={t('state')}
        options={listOptions(stateTones, 'states')}
      />
    </>
  );
  const columns = [
    {
      title: t('name'),
      key: 'name',
      render: (user) => (
        <Person name={user.displayName} detail={user.email} tone={roleTones[user.role]} />
      ),
    },
    {
      title: t('role'),
      dataIndex: 'role',
      width: 140,
      render: (role) => <RoleBadge role={role} />,
    },
    {
      title: t('state'),
      dataIndex: 'state',
      width: 140,
      render: (state) => <Badge tone={stateTones[state]}>{t(`states.${state}`)}</Badge>,
    },
    {
      title: t('joined'),
      dataIndex: 'createdAt',
      width: 190,
      render: (at) => formatDate(at, 'fullDate'),
    },
    {
      title: t('actions'),
      key: 'actions',
      align: 'right',
      width: 88,
      render: (user) => <UserMenu user={user} onChangeRole={() => setEditedUser(user)} />,
    },
  ];
  return (
    <>
      <PagedTable query={users} filters={filters} toolbar={toolbar} columns={columns} />
      {editedUser && <RoleDialog user={editedUser} onClose={() => setEditedUser(null)} />}
    </>
  );
}
