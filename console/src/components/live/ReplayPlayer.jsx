import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createPlaybackLink } from '../../api/liveApi';
import { serverUrl } from '../../api/serverUrl';
import { useApiClient } from '../../hooks/useApiClient';
import { Panel, QueryState } from '../ui';
import styles from './Video.module.css';

export function ReplayPlayer({ sessionId }) {
  const { t } = useTranslation('live');
  const client = useApiClient();
  const query = useQuery({
    queryKey: ['playbackLink', sessionId],
    queryFn: () => createPlaybackLink(client, sessionId),
    refetchOnReconnect: false,
    gcTime: 0,
  });
  return (
    <QueryState query={query}>
      {({ url }) => (
        <Panel title={t('replay.title')} description={t('replay.description')}>
          <div className={styles.frame}>
            <video
              className={styles.video}
              aria-label={t('replay.title')}
              src={serverUrl + url}
              controls
            />
          </div>
        </Panel>
      )}
    </QueryState>
  );
}
