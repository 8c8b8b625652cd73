import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { summarizeByChapter } from '../../domain/practiceSession';
import { useChapterName } from '../../hooks/useChapterName';
import { spacing } from '../../styles';
import { Card, ProgressBar, SectionHeader, Text } from '../ui';

const minGoodAccuracy = 0.6;

export function ChapterScoresCard({ session, questions }) {
  const { t } = useTranslation('practice');
  const getChapterName = useChapterName();
  const scores = summarizeByChapter(session, questions);
  if (scores.length === 0) return null;
  return (
    <Card style={styles.card}>
      <SectionHeader title={t('summary.byChapter')} caption={t('summary.weakestFirst')} />
      {scores.map((score) => (
        <View key={score.chapter} style={styles.score}>
          <View style={styles.labels}>
            <Text weight="medium" style={styles.name}>
              {getChapterName(score)}
            </Text>
            <Text color="textMuted" tabular>
              {score.correctCount} / {score.answeredCount}
            </Text>
          </View>
          <ProgressBar
            label={getChapterName(score)}
            progress={score.accuracy}
            tone={score.accuracy >= minGoodAccuracy ? 'success' : 'warning'}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  score: { gap: 6 },
  labels: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});
