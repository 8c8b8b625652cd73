import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { redoCountForMastery } from '../../domain/notebook';
import { useClock } from '../../hooks/useClock';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing, useIsLargeText } from '../../styles';
import { Badge, Button, Card, Divider, Text } from '../ui';
import { DueBadge } from './DueBadge';
import { QuestionPreview } from './QuestionPreview';

const minWidthForFullLabels = 360;
const timesWrongKeys = { 1: 'wrongOnce', 2: 'wrongTwice' };

export function NotebookCard({ item, onRedo, onToggleMastered, onDelete }) {
  const { t } = useTranslation('notebook');
  const formatDate = useDateFormat();
  const clock = useClock();
  const { timesWrong, correctRedoCount, mastered } = item;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < minWidthForFullLabels;
  const isLargeText = useIsLargeText();
  const markLabel = t(mastered ? 'unmark' : 'mark');
  const caption =
    correctRedoCount > 0 && !mastered
      ? t('redoProgress', { correctRedoCount, redoCountForMastery })
      : formatDate(item.lastWrongAt, 'relativeDay', clock.now());

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <QuestionPreview item={item} />
        <View style={styles.tags}>
          <Badge tone="danger" label={t(timesWrongKeys[timesWrong] ?? 'wrongTimes', item)} />
          {!mastered && <DueBadge item={item} />}
          {item.retired && <Badge tone="neutral" label={t('retired')} />}
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </View>
      </View>
      <Divider />
      <View style={[styles.actions, isLargeText && styles.wrapping]}>
        <Button variant="text" size="small" icon="refresh" label={t('redo')} onPress={onRedo} />
        <Button
          variant="muted"
          size="small"
          icon={mastered ? 'undo' : 'check'}
          label={isNarrow && !mastered ? t('markShort') : markLabel}
          aria-label={markLabel}
          onPress={onToggleMastered}
          style={styles.flexibleAction}
        />
        <Button
          variant="muted"
          size="small"
          icon="trash-can-outline"
          label={t('common:delete')}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingTop: 14, paddingBottom: 2 },
  content: { gap: spacing.sm, paddingBottom: 10 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', justifyContent: 'space-between', columnGap: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  flexibleAction: { flexShrink: 1 },
});
