import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useOfflineMessage } from '../../hooks/useOfflineMessage';
import { sizes } from '../../styles';
import { IconCircle, showToast, Touchable } from '../ui';

/**
 * OfflineBanner as a Header's `status`, for screens whose content must not move when the connection
 * changes. A press shows the banner's message.
 */
export function OfflineIndicator() {
  const isOnline = useIsOnline();
  const message = useOfflineMessage();
  if (isOnline) return null;
  return (
    <Touchable
      aria-label={message}
      onPress={() => showToast({ message, icon: 'wifi-off' })}
      style={styles.button}
    >
      <IconCircle icon="wifi-off" tone="warning" size={30} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
