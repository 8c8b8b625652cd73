import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMockResults } from '../../hooks/useMockResults';
import { spacing } from '../../styles';
import { Card, Decoration, IconCircle, Text, TextColumn } from '../ui';
import { Countdown } from './Countdown';

/** One card for each exam in progress, on this device or another. */
export function ContinueExamCards() {
  const { t } = useTranslation('exam');
  const navigation = useNavigation();
  return useMockResults().openExams.map(({ id, title, deadlineAt }) => (
    <Card
      key={id}
      aria-label={`${t('continue')}, ${title}`}
      onPress={() => navigation.navigate('MockExam', { resultId: id })}
      style={styles.card}
    >
      <Decoration>
        <IconCircle icon="play" tone="warning" />
      </Decoration>
      <TextColumn>
        <Text variant="row">{t('continue')}</Text>
        <Text variant="caption" color="textMuted">
          {title}
        </Text>
      </TextColumn>
      <Countdown deadlineAt={deadlineAt} variant="row" />
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
});
