import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getAnswerStatus, isAnswered, isSubmitted } from '../../domain/homework';
import { useHomeworkDraft } from '../../hooks/useHomeworkDraft';
import { createThemedStyles } from '../../styles';
import { AnswerSheet } from '../question/AnswerSheet';
import { PagingFooter } from '../question/PagingFooter';
import { QuestionView } from '../question/QuestionView';
import { OfflineIndicator } from '../sync/OfflineIndicator';
import { Header, IconButton, ProgressBar, Screen, showErrorToast } from '../ui';
import { AnswerPhotos } from './AnswerPhotos';
import { SubmitDialog } from './SubmitDialog';
import { TeacherComment } from './TeacherComment';

function getFeedback(t, question, { correct, points }) {
  if (question.type !== 'written') return { correct };
  if (points === undefined) return { title: t('awaitingMark') };
  return { correct, title: t('score', { score: points, totalPoints: question.points }) };
}

/** One question a screen: a draft until the homework is submitted, and then its explanations. */
export function HomeworkRunner({ query, initialIndex }) {
  const styles = useStyles();
  const { t } = useTranslation('homework');
  const navigation = useNavigation();
  const { answers, setResponse, saveEdits } = useHomeworkDraft(query.data);
  const [index, setIndex] = useState(initialIndex);
  const [openOverlay, setOpenOverlay] = useState(null);
  const upload = useMutation({
    mutationFn: ({ questionId, file }) => query.addPhoto(questionId, file),
    onError: (error) => showErrorToast(error),
  });
  const { homework, questions } = query.data;
  const question = questions[index];
  const answer = answers[index];
  const isLocked = isSubmitted(homework);
  const progress = {
    answeredCount: answers.filter(isAnswered).length,
    questionCount: questions.length,
  };
  const endAction = isLocked
    ? { label: t('backToResult'), onPress: () => navigation.goBack() }
    : {
        label: t('submit.action'),
        loading: upload.isPending,
        onPress: () => showOverlay('submit'),
      };

  function showOverlay(name) {
    Keyboard.dismiss();
    setOpenOverlay(name);
  }

  function goToQuestion(nextIndex) {
    saveEdits();
    setOpenOverlay(null);
    setIndex(nextIndex);
  }

  async function submitAnswers() {
    await saveEdits();
    await query.submit(answers);
    navigation.goBack();
  }

  const header = (
    <Header
      title={t('practice:position', { number: index + 1, total: questions.length })}
      status={<OfflineIndicator />}
      trailing={
        <IconButton
          icon="view-grid-outline"
          label={t('question:sheet.title')}
          onPress={() => showOverlay('answerSheet')}
        />
      }
    />
  );
  const nextAction = { label: t('practice:next'), onPress: () => goToQuestion(index + 1) };
  const footer = (
    <PagingFooter
      onPrevious={index > 0 ? () => goToQuestion(index - 1) : undefined}
      action={index === questions.length - 1 ? endAction : nextAction}
    />
  );
  const attachments = question.type === 'written' && (
    <>
      <AnswerPhotos
        answer={answer}
        upload={isLocked ? undefined : upload}
        onDelete={query.deletePhoto}
      />
      {answer.comment !== '' && (
        <TeacherComment label={t('teacherComment')} comment={answer.comment} />
      )}
    </>
  );

  return (
    <Screen scrollable={false} background="card" header={header} footer={footer}>
      <ProgressBar
        label={t('practice:answeredOf', progress)}
        progress={progress.answeredCount / progress.questionCount}
        height={3}
        style={styles.progress}
      />
      <QuestionView
        question={question}
        response={answer.response}
        onChangeResponse={isLocked ? undefined : (response) => setResponse(question, response)}
        attachments={attachments}
        feedback={isLocked ? getFeedback(t, question, answer) : undefined}
      />
      <AnswerSheet
        visible={openOverlay === 'answerSheet'}
        items={questions.map(({ type }, itemIndex) => ({
          sectionTitle: t(`question:types.${type}`),
          status: getAnswerStatus(answers[itemIndex]),
        }))}
        currentIndex={index}
        action={endAction}
        onSelect={goToQuestion}
        onClose={() => setOpenOverlay(null)}
      />
      <SubmitDialog
        visible={openOverlay === 'submit'}
        answers={answers}
        onSubmit={submitAnswers}
        onClose={() => setOpenOverlay(null)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: { borderRadius: 0, backgroundColor: colors.card },
}));
