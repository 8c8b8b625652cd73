import { AudioMutedOutlined } from '@ant-design/icons';
import { Button } from 'antd';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';
import { EmptyState, Person } from '../ui';
import styles from './Chat.module.css';

export function MuteList({ chat }) {
  const { t } = useTranslation('chat');
  const { showError } = useFeedback();
  if (chat.mutes.length === 0) {
    return (
      <EmptyState
        icon={<AudioMutedOutlined />}
        tone="neutral"
        title={t('empty.muted')}
        message={t('empty.mutedHint')}
      />
    );
  }
  return (
    <div className={styles.list}>
      {chat.mutes.map(({ userId, displayName: name }) => (
        <div key={userId} className={styles.mute}>
          <Person name={name} detail={t('mutedDetail')} tone="neutral" />
          <Button
            aria-label={t('unmute', { name })}
            onClick={() => chat.actions.setUserMuted(userId, false).catch(showError)}
          >
            {t('unmuteShort')}
          </Button>
        </div>
      ))}
    </div>
  );
}
