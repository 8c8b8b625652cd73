import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useSessionLabels } from '../../hooks/useSessionLabels';
import { spacing } from '../../styles';
import { CourseArtwork } from '../courses/CourseArtwork';
import { SessionCountdown } from '../courses/SessionCountdown';
import { Button, Card, Text } from '../ui';

export function NextClassCard({ session, coverUrl, now }) {
  const { t } = useTranslation('courses');
  const openSession = useOpenSession();
  const day = useDateFormat()(session.startAt, 'relativeDay', now);
  const timeRange = useSessionLabels().getTimeRange(session);
  const isLive = session.state === 'live';
  const actionLabel = t(isLive ? 'home.watch' : 'home.open');
  return (
    <Card style={styles.card}>
      <CourseArtwork
        subject={session.subject}
        coverUrl={coverUrl}
        iconSize={28}
        style={styles.artwork}
      />
      <View style={styles.text}>
        <SessionCountdown session={session} />
        <Text variant="row" numberOfLines={2}>
          {session.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {day} · {timeRange}
        </Text>
      </View>
      <Button
        label={actionLabel}
        aria-label={`${actionLabel}, ${session.title}`}
        variant={isLive ? 'primary' : 'secondary'}
        size="small"
        onPress={() => openSession(session)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  artwork: { width: '19%', maxWidth: 72, aspectRatio: 1 },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
