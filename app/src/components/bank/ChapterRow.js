import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles';
import { Badge, Icon, ProgressBar, Text, Touchable } from '../ui';

function getAccuracyTone(accuracy) {
  if (accuracy >= 0.75) return 'success';
  return accuracy >= 0.5 ? 'warning' : 'danger';
}

/** A SyllabusNode that can be practised, with its accuracy and how much of it is done. */
export function ChapterRow({ node, title, onPractise }) {
  const { t } = useTranslation('bank');
  const { doneCount, totalCount, accuracy, isWeak } = node;
  if (totalCount === 0) {
    return (
      <View style={styles.row}>
        <Text variant="row" weight="medium" color="textMuted" style={styles.body}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('noChapterQuestions')}
        </Text>
      </View>
    );
  }

  const counts = `${doneCount}/${totalCount}`;
  const caption =
    accuracy === null ? counts : t('accuracy', { percent: Math.round(accuracy * 100), counts });
  return (
    <Touchable
      aria-label={[t('practiseChapter', { title }), caption, isWeak && t('weak')]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPractise(node)}
      style={styles.row}
    >
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="row" weight="medium" style={styles.text}>
            {title}
          </Text>
          {isWeak && <Badge label={t('weak')} tone="danger" />}
        </View>
        <View style={styles.line}>
          <View aria-hidden style={styles.bar}>
            <ProgressBar progress={accuracy ?? 0} tone={getAccuracyTone(accuracy)} label={title} />
          </View>
          <Text variant="caption" color="textMuted" tabular style={styles.text}>
            {caption}
          </Text>
        </View>
      </View>
      <Icon name="pencil-outline" size={22} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
  bar: { width: '32%' },
});
