import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { needsRegeneration } from '../../domain/planUpdate';
import { usePlanUpdate } from '../../hooks/usePlanUpdate';
import { useTaskLabels } from '../../hooks/useTaskLabels';
import { getSubjectAppearance, spacing } from '../../styles';
import { Badge, Button, Card, IconCircle, Text } from '../ui';

function listOtherReasons({ missedDayCount, weakChapterIds }, t) {
  const reasons = [];
  if (missedDayCount > 0) reasons.push(t('update.missedDays', { count: missedDayCount }));
  if (weakChapterIds?.length === 0) reasons.push(t('update.noWeakChapters'));
  if (weakChapterIds?.length > 0) {
    reasons.push(t('update.weakChapters', { count: weakChapterIds.length }));
  }
  return reasons;
}

/** Offers an update when the plan no longer fits the student. */
export function PlanUpdateCard({ plan, today }) {
  const { t } = useTranslation('plan');
  const { getSubjectName } = useTaskLabels();
  const { update, accept, isApplying, postpone } = usePlanUpdate(plan, today);
  if (!update) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon="calendar-sync-outline" tone="warning" size={36} />
        <Text role="heading" variant="section" style={styles.title}>
          {t('update.title')}
        </Text>
      </View>
      {update.levelChanges.length > 0 && (
        <>
          <Text>{t('update.levels')}</Text>
          <View style={styles.badges}>
            {update.levelChanges.map((change) => (
              <Badge
                key={change.subject}
                tone={getSubjectAppearance(change.subject).tone}
                label={t('update.level', { ...change, subject: getSubjectName(change.subject) })}
              />
            ))}
          </View>
        </>
      )}
      {listOtherReasons(update, t).map((reason) => (
        <Text key={reason}>{reason}</Text>
      ))}
      <Text variant="caption" color="textMuted">
        {t(needsRegeneration(update) ? 'regenerate.message' : 'update.keepsPhases')}
      </Text>
      <View style={styles.row}>
        <Button
          label={t('update.postpone')}
          variant="secondary"
          size="small"
          disabled={isApplying}
          onPress={postpone}
          style={styles.action}
        />
        <Button
          label={t('update.accept')}
          size="small"
          loading={isApplying}
          onPress={accept}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  title: { flex: 1 },
  action: { flexGrow: 1 },
});
