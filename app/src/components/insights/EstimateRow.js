import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { minEstimateAnswerCount } from '../../domain/scoreEstimate';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { getSubjectAppearance, spacing } from '../../styles';
import { ScoreRangeBar } from '../charts/ScoreRangeBar';
import { Decoration, IconCircle, Text, TextColumn } from '../ui';

/** One subject's estimated score and its range against the target of `targetTier`. */
export function EstimateRow({ insights: { subject, estimate, answerCount }, targetTier }) {
  const { t } = useTranslation('insights');
  const name = useLocalizedName()(subject.label);
  const appearance = getSubjectAppearance(subject.code);
  const { fullMarks } = subject;
  const target = subject.targetScores[targetTier];
  const score = estimate?.score ?? '–';
  const targetLabel = t('estimate.target', { target });
  const caption = estimate
    ? t('estimate.range', { ...estimate, answerCount })
    : t('estimate.needsAnswers', { count: minEstimateAnswerCount - answerCount });

  return (
    <View
      accessible
      role="group"
      aria-label={[name, estimate && `${score} / ${fullMarks}`, caption, targetLabel]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
    >
      <Decoration>
        <IconCircle {...appearance} size={36} />
      </Decoration>
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="row" style={styles.fill}>
            {name}
          </Text>
          <Text color="textMuted" tabular>
            <Text variant="section">{score}</Text> / {fullMarks}
          </Text>
        </View>
        <ScoreRangeBar
          estimate={estimate}
          target={target}
          fullMarks={fullMarks}
          tone={appearance.tone}
        />
        <View style={styles.line}>
          <TextColumn>
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          </TextColumn>
          <Text variant="badge" color={estimate?.score >= target ? 'success' : 'text'}>
            {targetLabel}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  fill: { flexGrow: 1, flexShrink: 1 },
});
