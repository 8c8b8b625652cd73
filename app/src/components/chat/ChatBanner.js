import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../locales/errorMessages';
import { spacing } from '../../styles';
import { Banner } from '../ui';

/** Says why a loaded chat is not live, or that the user is muted. */
export function ChatBanner({ chat, isMuted }) {
  const { t } = useTranslation('chat');
  const isOnline = useIsOnline();

  function getNotice() {
    if (chat.connectionState === 'refused') {
      return { icon: 'lock-outline', tone: 'danger', message: getErrorMessage(chat.error) };
    }
    if (!isOnline) return { icon: 'wifi-off', message: t('offline') };
    if (chat.connectionState === 'reconnecting') {
      return { icon: 'wifi-off', message: t('reconnecting') };
    }
    if (isMuted) return { icon: 'message-off-outline', message: t('errors:chat_muted') };
    return null;
  }

  const notice = chat.hasLoaded && getNotice();
  return notice ? <Banner {...notice} style={styles.banner} /> : null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
