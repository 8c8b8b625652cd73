import { App, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { createInvitation } from '../api/userApi';
import { useChange } from './useChange';
import { useFeedback } from './useFeedback';

/** Returns `invite({email, role, language})`. When the server has no mail, it shows the link. */
export function useInvite() {
  const { t } = useTranslation('users');
  const { modal } = App.useApp();
  const { showSuccess } = useFeedback();
  const change = useChange(['invitations']);
  return async function invite(values) {
    const { email, link } = await change(createInvitation, values);
    if (!link) {
      showSuccess(t('invite.sent', { email }));
      return;
    }
    modal.info({
      icon: null,
      centered: true,
      width: 520,
      title: t('invite.linkTitle', { email }),
      okText: t('close'),
      content: (
        <>
          <Typography.Paragraph>{t('invite.linkMessage')}</Typography.Paragraph>
          <Typography.Text code copyable>
            {link}
          </Typography.Text>
        </>
      ),
    });
  };
}
