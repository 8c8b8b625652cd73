import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Card, IconCircle, Text } from '../ui';
import { SessionBadge } from './SessionBadge';
import { SessionCountdown } from './SessionCountdown';

const looksByNotice = {
  locked: { icon: 'lock-outline', tone: 'neutral' },
  scheduled: { icon: 'video-outline', tone: 'primary' },
  live: { icon: 'access-point', tone: 'danger' },
  ended: { icon: 'flag-checkered', tone: 'neutral' },
  replay_ready: { icon: 'play-circle-outline', tone: 'primary' },
  cancelled: { icon: 'calendar-remove-outline', tone: 'warning' },
};

/** Stands where the video would be, and says why there is none. */
export function SessionNotice({ session, isLocked }) {
  const { t } = useTranslation('courses');
  const notice = isLocked && session.state !== 'cancelled' ? 'locked' : session.state;
  return (
    <Card style={styles.card}>
      <IconCircle {...looksByNotice[notice]} size={72} />
      <Text variant="row" align="center">
        {t(`notice.${notice}`)}
      </Text>
      {session.state === 'scheduled' ? (
        <SessionCountdown session={session} />
      ) : (
        <SessionBadge state={session.state} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
});
