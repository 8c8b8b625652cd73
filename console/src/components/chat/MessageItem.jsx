import { CheckOutlined } from '@ant-design/icons';
import { Button } from 'antd';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/useConfirm';
import { useFeedback } from '../../hooks/useFeedback';
import { Badge, RowMenu } from '../ui';
import { MessageLayout } from './MessageLayout';

/** A message with the teacher's actions on it. */
export const MessageItem = memo(function MessageItem({ message, isMuted, actions }) {
  const { t } = useTranslation('chat');
  const { showError } = useFeedback();
  const confirm = useConfirm();
  const { id, userId, displayName: name, isTeacher, answered } = message;
  const isOpenQuestion = message.isQuestion && !answered;

  const muteItem = {
    key: 'mute',
    label: isMuted ? t('unmute', { name }) : t('mute', { name }),
    onClick: () => actions.setUserMuted(userId, !isMuted).catch(showError),
  };
  const deleteItem = {
    key: 'delete',
    label: t('deleteMessage.action'),
    danger: true,
    onClick: () =>
      confirm({
        title: t('deleteMessage.title'),
        message: t('deleteMessage.message', { name }),
        actionLabel: t('delete'),
        successMessage: t('deleteMessage.done'),
        isDanger: true,
        onConfirm: () => actions.deleteMessage(id),
      }),
  };

  return (
    <MessageLayout
      message={message}
      badges={
        <>
          {isTeacher && <Badge tone="maths">{t('roles.teacher')}</Badge>}
          {isOpenQuestion && <Badge tone="warning">{t('question')}</Badge>}
          {answered && <Badge tone="success">{t('answered')}</Badge>}
          {isMuted && <Badge tone="danger">{t('muted')}</Badge>}
        </>
      }
      trailing={<RowMenu name={name} items={isTeacher ? [deleteItem] : [muteItem, deleteItem]} />}
    >
      {isOpenQuestion && (
        <Button
          size="small"
          icon={<CheckOutlined aria-hidden />}
          onClick={() => actions.markAnswered(id).catch(showError)}
        >
          {t('markAnswered')}
        </Button>
      )}
    </MessageLayout>
  );
});
