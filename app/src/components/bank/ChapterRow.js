import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useIsLargeText } from '../../styles';
import { getMasteryTone } from '../insights/getMasteryTone';
import { Badge, Icon, ProgressBar, Text, TextColumn, Touchable } from '../ui';

function getCaption({ doneCount, totalCount, mastery }, t) {
  const counts = `${doneCount}/${totalCount}`;
  if (mastery !== null) return t('mastery', { percent: Math.round(mastery * 100), counts });
  return doneCount > 0 ? t('masteryUnknown', { counts }) : counts;
}

/** A SyllabusNode that can be practised, with its mastery and how much of it is done. */
export function ChapterRow({ node, title, onPractise }) {
  const { t } = useTranslation('bank');
  const isLargeText = useIsLargeText();
  const { totalCount, mastery, isWeak, isRising } = node;
  if (totalCount === 0) {
    return (
      <View style={[styles.row, styles.heading]}>
        <TextColumn>
          <Text variant="row" weight="medium" color="textMuted">
            {title}
          </Text>
        </TextColumn>
        <Text variant="caption" color="textMuted">
          {t('noChapterQuestions')}
        </Text>
      </View>
    );
  }

  const caption = getCaption(node, t);
  return (
    <Touchable
      aria-label={[
        t('practiseChapter', { title }),
        caption,
        isWeak && t('weak'),
        isRising && t('rising'),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPractise(node)}
      style={styles.row}
    >
      <View style={styles.body}>
        <View style={[styles.line, styles.heading]}>
          <Text variant="row" weight="medium" style={styles.text}>
            {title}
          </Text>
          {isWeak && <Badge label={t('weak')} tone="danger" />}
          {isRising && <Badge label={t('rising')} icon="trending-up" tone="warning" />}
        </View>
        <View style={isLargeText ? styles.stack : styles.line}>
          <View aria-hidden style={!isLargeText && styles.bar}>
            <ProgressBar progress={mastery ?? 0} tone={getMasteryTone(mastery)} label={title} />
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
  stack: { gap: spacing.xs, marginTop: spacing.xs },
  heading: { flexWrap: 'wrap', rowGap: spacing.xs },
  text: { flexShrink: 1 },
  bar: { width: '32%' },
});
