import { Badge, Flex, Typography } from 'antd';
import { useTranslation } from 'react-i18next';

const slowBacklogSeconds = 3;
const badgeStatuses = {
  notReady: 'default',
  ready: 'default',
  good: 'success',
  slow: 'warning',
  offline: 'error',
  diskFull: 'error',
  finishing: 'processing',
};

function getCondition({ phase, health, isReady }) {
  if (phase === 'idle' || phase === 'starting') return isReady ? 'ready' : 'notReady';
  if (health.error) return health.error.code === 'media_disk_full' ? 'diskFull' : 'offline';
  if (phase === 'stopping') return 'finishing';
  return health.backlogSeconds >= slowBacklogSeconds ? 'slow' : 'good';
}

export function UploadHealth({ phase, health, isReady }) {
  const { t } = useTranslation('live');
  const condition = getCondition({ phase, health, isReady });
  return (
    <Flex vertical flex="1 1 240px">
      <Badge
        status={badgeStatuses[condition]}
        text={<strong role="status">{t(`health.${condition}.title`)}</strong>}
      />
      <Typography.Text type="secondary">
        {t(`health.${condition}.message`, { seconds: health.backlogSeconds })}
      </Typography.Text>
    </Flex>
  );
}
