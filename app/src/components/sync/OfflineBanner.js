import { useIsOnline } from '../../hooks/useIsOnline';
import { useOfflineMessage } from '../../hooks/useOfflineMessage';
import { Banner } from '../ui';

/** Says that the device is offline, and how much work waits. Renders nothing while online. */
export function OfflineBanner({ style }) {
  const isOnline = useIsOnline();
  const message = useOfflineMessage();
  if (isOnline) return null;
  return <Banner icon="wifi-off" message={message} style={style} />;
}
