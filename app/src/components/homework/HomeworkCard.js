import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSubmitted } from '../../domain/homework';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOpenHomework } from '../../hooks/useOpenHomework';
import { getSubjectAppearance, spacing } from '../../styles';
import { Card, Decoration, Icon, IconCircle, Text } from '../ui';
import { HomeworkBadge } from './HomeworkBadge';

export function HomeworkCard({ homework, showsCourse = false }) {
  const { t } = useTranslation('homework');
  const formatDate = useDateFormat();
  const openHomework = useOpenHomework();
  const { id, title, courseTitle, subject, questionCount, dueAt, unmarkedCount } = homework;
  const details = [showsCourse && courseTitle, t('questionCount', { count: questionCount })];
  const result = t(unmarkedCount > 0 ? 'scoreSoFar' : 'score', homework);
  return (
    <Card onPress={() => openHomework(id)} style={styles.card}>
      <Decoration>
        <IconCircle icon="clipboard-edit-outline" tone={getSubjectAppearance(subject).tone} />
      </Decoration>
      <View style={styles.text}>
        <Text variant="row">{title}</Text>
        <Text variant="caption" color="textMuted">
          {details.filter(Boolean).join(' · ')}
        </Text>
        <View style={styles.status}>
          <HomeworkBadge homework={homework} />
          <Text variant="caption" weight="medium" tabular>
            {isSubmitted(homework) ? result : t('due', { time: formatDate(dueAt, 'dateTime') })}
          </Text>
        </View>
      </View>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
});
