import { Form, Radio, Typography } from 'antd';
import { useTranslation } from 'react-i18next';

/** The `role` field, with what each of `roles` may do. */
export function RoleField({ roles }) {
  const { t } = useTranslation('users');
  const options = roles.map((role) => ({
    value: role,
    label: (
      <>
        <div>{t(`roles.${role}`)}</div>
        <Typography.Text type="secondary">{t(`roleHints.${role}`)}</Typography.Text>
      </>
    ),
  }));
  return (
    <Form.Item name="role" label={t('role')}>
      <Radio.Group vertical aria-label={t('role')} options={options} style={{ gap: 12 }} />
    </Form.Item>
  );
}
