import { Button, Modal } from 'antd';
import { useTranslation } from 'react-i18next';

/** Signs in through another tab, so that this one keeps its unsaved input. */
export function SessionExpiredDialog({ isOpen }) {
  const { t } = useTranslation('signIn');
  const signInButton = (
    <Button type="primary" href={import.meta.env.BASE_URL} target="_blank">
      {t('expired.action')}
    </Button>
  );
  return (
    <Modal
      centered
      width={420}
      open={isOpen}
      closable={false}
      title={t('expired.title')}
      footer={signInButton}
    >
      {t('expired.message')}
    </Modal>
  );
}
