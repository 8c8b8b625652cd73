import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HomeworkBadge } from '../../components/homework/HomeworkBadge';
import { HomeworkBriefing } from '../../components/homework/HomeworkBriefing';
import { HomeworkFallback } from '../../components/homework/HomeworkFallback';
import { HomeworkScore } from '../../components/homework/HomeworkScore';
import { SubmitDialog } from '../../components/homework/SubmitDialog';
import { TeacherComment } from '../../components/homework/TeacherComment';
import { AnswerGrid } from '../../components/question/AnswerGrid';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Button, Card, Header, Screen, SectionHeader, Text } from '../../components/ui';
import { getAnswerStatus, isAnswered, isSubmitted } from '../../domain/homework';
import { useHomework } from '../../hooks/useHomework';
import { spacing } from '../../styles';

/** The briefing of open homework, or its locked result. The route's parameter is `homeworkId`. */
export function HomeworkScreen({ navigation, route }) {
  const { t } = useTranslation('homework');
  const { homeworkId } = route.params;
  const query = useHomework(homeworkId);
  const [isConfirming, setIsConfirming] = useState(false);
  const header = <Header title={t('title')} />;

  if (!query.data) {
    return (
      <Screen header={header}>
        <OfflineBanner />
        <HomeworkFallback query={query} />
      </Screen>
    );
  }

  const { homework, answers } = query.data;
  const isLocked = isSubmitted(homework);
  const answeredCount = answers.filter(isAnswered).length;
  const firstBlankIndex = Math.max(
    0,
    answers.findIndex((answer) => !isAnswered(answer)),
  );
  const openQuestion = (index) => navigation.navigate('HomeworkQuestions', { homeworkId, index });
  const footer = isLocked ? (
    <Button label={t('explanations')} onPress={() => openQuestion(0)} />
  ) : (
    <View style={styles.footer}>
      {answeredCount > 0 && (
        <Button
          variant="secondary"
          label={t('submit.action')}
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
      )}
      <Button
        label={t(answeredCount > 0 ? 'continue' : 'start')}
        onPress={() => openQuestion(firstBlankIndex)}
        style={styles.button}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer} onRefresh={query.refetch}>
      <OfflineBanner />
      <View style={styles.heading}>
        <HomeworkBadge homework={homework} />
        <Text role="heading" variant="figure">
          {homework.title}
        </Text>
        <Text color="textMuted">{`${homework.courseTitle} · ${homework.sessionTitle}`}</Text>
      </View>
      {isLocked ? <HomeworkScore homework={homework} /> : <HomeworkBriefing homework={homework} />}
      <SectionHeader
        title={t('yourAnswers')}
        caption={
          isLocked
            ? t('locked')
            : t('question:sheet.progress', {
                answered: answeredCount,
                left: answers.length - answeredCount,
              })
        }
      />
      <Card>
        <AnswerGrid
          cells={answers.map((answer, index) => ({ index, status: getAnswerStatus(answer) }))}
          onSelect={openQuestion}
        />
      </Card>
      {answers.map(
        ({ questionId, comment }, index) =>
          comment !== '' && (
            <TeacherComment
              key={questionId}
              label={t('commentOn', { number: index + 1 })}
              comment={comment}
              onPress={() => openQuestion(index)}
            />
          ),
      )}
      <SubmitDialog
        visible={isConfirming}
        answers={answers}
        onSubmit={() => query.submit(answers)}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: 6 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
