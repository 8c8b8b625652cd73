import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAnswerStatus } from '../../domain/practiceSession';
import { usePracticeSession } from '../../hooks/usePracticeSession';
import { spacing } from '../../styles';
import { AnswerGrid } from '../question/AnswerGrid';
import { Button, Card, Header, Screen, SectionHeader } from '../ui';
import { ChapterScoresCard } from './ChapterScoresCard';
import { ScoreCard } from './ScoreCard';

export function PracticeSummary({ session, questions }) {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const { goToQuestion } = usePracticeSession(session, questions);
  const cells = session.answers.map((answer, index) => ({
    index,
    status: getAnswerStatus(answer),
  }));

  function showExplanation(index) {
    goToQuestion(index);
    navigation.push('Practice');
  }

  return (
    <Screen
      header={<Header leading="close" title={t('summary.title')} />}
      footer={
        <View style={styles.actions}>
          <Button
            label={t('summary.explanations')}
            variant="secondary"
            onPress={() => showExplanation(0)}
            style={styles.action}
          />
          <Button
            label={t('summary.openNotebook')}
            onPress={() => navigation.popTo('Notebook')}
            style={styles.action}
          />
        </View>
      }
    >
      <ScoreCard session={session} questions={questions} />
      <Card style={styles.card}>
        <SectionHeader title={t('summary.answers')} caption={t('summary.answersHint')} />
        <AnswerGrid cells={cells} onSelect={showExplanation} />
      </Card>
      <ChapterScoresCard session={session} questions={questions} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
