import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useSessionLabels } from '../../hooks/useSessionLabels';
import { spacing } from '../../styles';
import { CourseArtwork } from '../courses/CourseArtwork';
import { SessionCountdown } from '../courses/SessionCountdown';
import { Button, Card, Decoration, Text, TextColumn } from '../ui';

export function NextClassCard({ session, coverUrl, now }) {
  const { t } = useTranslation('courses');
  const openSession = useOpenSession();
  const day = useDateFormat()(session.startAt, 'relativeDay', now);
  const timeRange = useSessionLabels().getTimeRange(session);
  const isLive = session.state === 'live';
  const actionLabel = t(isLive ? 'home.watch' : 'home.open');
  return (
    <Card style={styles.card}>
      <Decoration>
        <CourseArtwork
          subject={session.subject}
          coverUrl={coverUrl}
          iconSize={28}
          style={styles.artwork}
        />
      </Decoration>
      <TextColumn style={styles.text}>
        <SessionCountdown session={session} />
        <Text variant="row" numberOfLines={2}>
          {session.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {day} · {timeRange}
        </Text>
      </TextColumn>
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
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  artwork: { width: '19%', maxWidth: 72, aspectRatio: 1 },
  text: { alignItems: 'flex-start', gap: 2 },
});
