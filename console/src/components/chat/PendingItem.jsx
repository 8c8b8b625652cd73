import { Button, Flex, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../locales/errorMessages';
import styles from './Chat.module.css';

/** A message of the teacher's that is being sent, or that failed. */
export function PendingItem({ message, actions }) {
  const { t } = useTranslation('chat');
  return (
    <article className={styles.pending}>
      <p className={styles.text}>{message.text}</p>
      {message.error ? (
        <Flex wrap align="center" gap="small">
          <Typography.Text role="alert" type="danger">
            {t('notSent', { reason: getErrorMessage(message.error) })}
          </Typography.Text>
          <Button size="small" onClick={() => actions.resendMessage(message)}>
            {t('tryAgain')}
          </Button>
          <Button size="small" type="text" onClick={() => actions.discardMessage(message.id)}>
            {t('delete')}
          </Button>
        </Flex>
      ) : (
        <Typography.Text type="secondary">{t('sending')}</Typography.Text>
      )}
    </article>
  );
}
