import { Modal } from 'antd';
import { useTranslation } from 'react-i18next';

export function DiscardDialog({ isOpen, onDiscard, onKeep }) {
  const { t } = useTranslation();
  return (
    <Modal
      centered
      width={420}
      open={isOpen}
      closable={false}
      title={t('unsaved.title')}
      okText={t('unsaved.leave')}
      okButtonProps={{ danger: true }}
      cancelText={t('unsaved.stay')}
      onOk={onDiscard}
      onCancel={onKeep}
    >
      {t('unsaved.message')}
    </Modal>
  );
}
