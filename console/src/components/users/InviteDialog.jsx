import { Form, Radio } from 'antd';
import { useTranslation } from 'react-i18next';
import { staffRoles } from '../../domain/roles';
import { useInvite } from '../../hooks/useInvite';
import { EmailField } from '../forms/EmailField';
import { FormDialog } from '../ui';
import { RoleField } from './RoleField';

export function InviteDialog({ onClose }) {
  const { t, i18n } = useTranslation('users');
  const invite = useInvite();
  const languageOptions = ['zh', 'en'].map((value) => ({ value, label: t(`languages.${value}`) }));
  return (
    <FormDialog
      title={t('invite.title')}
      description={t('invite.description')}
      submitLabel={t('invite.submit')}
      initialValues={{ role: 'teacher', language: i18n.language }}
      onSubmit={invite}
      onClose={onClose}
    >
      <EmailField label={t('email')} />
      <RoleField roles={staffRoles} />
      <Form.Item name="language" label={t('invite.language')}>
        <Radio.Group aria-label={t('invite.language')} options={languageOptions} />
      </Form.Item>
    </FormDialog>
  );
}
