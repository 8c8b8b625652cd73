import { Form, Input, Radio } from 'antd';
import { useTranslation } from 'react-i18next';
import { useInvite } from '../../hooks/useInvite';
import { staff } from '../../navigation/pages';
import { FormDialog } from '../ui';
import { RoleField } from './RoleField';

const maxEmailLength = 254;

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
      <Form.Item name="email" label={t('email')} rules={[{ required: true }]}>
        <Input autoFocus inputMode="email" autoComplete="off" maxLength={maxEmailLength} />
      </Form.Item>
      <RoleField roles={staff} />
      <Form.Item name="language" label={t('invite.language')}>
        <Radio.Group aria-label={t('invite.language')} options={languageOptions} />
      </Form.Item>
    </FormDialog>
  );
}
