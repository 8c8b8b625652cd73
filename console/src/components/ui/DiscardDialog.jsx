import { Modal } from 'antd';
import { useTranslation } from 'react-i18next';

/** `textKey` names a group of texts with `title`, `message`, `leave` and `stay`. */
export function DiscardDialog({ isOpen, onDiscard, onKeep, textKey = 'unsaved' }) {
  const { t } = useTranslation();
  return (
    <Modal
      centered
      width={420}
      open={isOpen}
      closable={false}
      title={t(`${textKey}.title`)}
      okText={t(`${textKey}.leave`)}
      okButtonProps={{ danger: true }}
      cancelText={t(`${textKey}.stay`)}
      onOk={onDiscard}
      onCancel={onKeep}
    >
      {t(`${textKey}.message`)}
    </Modal>
  );
}
