import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countQuestions } from '../../domain/exam';
import { findBestResult, getTotalScore } from '../../domain/examScore';
import { getSubjectAppearance, spacing } from '../../styles';
import { Badge, Card, Decoration, Icon, IconCircle, Text } from '../ui';

function getStateBadge(t, results, isOpen) {
  if (isOpen) return { tone: 'warning', label: t('state.open') };
  if (results.some((result) => result.isPending)) {
    return { tone: 'warning', label: t('state.pending') };
  }
  if (results.length === 0) return { tone: 'neutral', label: t('state.new') };
  return { tone: 'success', label: t('state.done', { count: results.length }) };
}

/** A paper with the state and the best score of the student's `results` on it. */
export function PaperCard({ paper, results, isOpen }) {
  const { t } = useTranslation('exam');
  const navigation = useNavigation();
  const badge = getStateBadge(t, results, isOpen);
  const best = findBestResult(results);
  const bestLabel = best && t('bestScore', { score: getTotalScore(best), total: best.fullMarks });
  const facts = t('paperFacts', {
    minutes: paper.durationMin,
    marks: paper.fullMarks,
    count: countQuestions(paper),
  });
  return (
    <Card
      aria-label={[paper.title, facts, badge.label, bestLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('MockBriefing', { paper })}
      style={styles.card}
    >
      <Decoration>
        <IconCircle {...getSubjectAppearance(paper.subject)} size={44} />
      </Decoration>
      <View style={styles.text}>
        <Text variant="row">{paper.title}</Text>
        <Text variant="caption" color="textMuted">
          {facts}
        </Text>
        <View style={styles.badges}>
          <Badge {...badge} />
          {best && <Badge icon="trophy-outline" label={bestLabel} />}
        </View>
      </View>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
