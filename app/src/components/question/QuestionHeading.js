import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Badge, Text } from '../ui';

export function QuestionHeading({ question, caption }) {
  const { t } = useTranslation('question');
  const { type, points, examYear, sourcePaper, retired } = question;
  const details = [caption, sourcePaper].filter(Boolean).join(' · ');
  return (
    <View style={styles.heading}>
      <Badge label={t(`types.${type}`)} />
      {type === 'written' && <Badge tone="neutral" label={t('marks', { count: points })} />}
      {Boolean(examYear) && <Badge tone="warning" label={t('pastPaper', { year: examYear })} />}
      {retired && <Badge tone="neutral" label={t('retired')} />}
      {details !== '' && (
        <Text variant="caption" color="textMuted" style={styles.details}>
          {details}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  details: { flexShrink: 1 },
});
