import { useTranslation } from 'react-i18next';
import { setUserRole } from '../../api/userApi';
import { staffRoles } from '../../domain/roles';
import { useChange } from '../../hooks/useChange';
import { useFeedback } from '../../hooks/useFeedback';
import { FormDialog } from '../ui';
import { RoleField } from './RoleField';

export function RoleDialog({ user, onClose }) {
  const { t } = useTranslation('users');
  const change = useChange(['users']);
  const { showSuccess } = useFeedback();

  async function saveRole({ role }) {
    await change(setUserRole, user.id, role);
    showSuccess(t('saved'));
  }

  return (
    <FormDialog
      title={t('changeRole.title', { name: user.displayName })}
      description={t('changeRole.description')}
      initialValues={{ role: user.role }}
      onSubmit={saveRole}
      onClose={onClose}
    >
      <RoleField roles={['student', ...staffRoles]} />
    </FormDialog>
  );
}
