import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { getAnswerStatus, summarizeSession } from '../../domain/practiceSession';
import { useChapterName } from '../../hooks/useChapterName';
import { usePracticeSession } from '../../hooks/usePracticeSession';
import { usePreparedFormulas } from '../../hooks/usePreparedFormulas';
import { useQuestionStatistics } from '../../hooks/useQuestionStatistics';
import { createThemedStyles } from '../../styles';
import { FavouriteButton } from '../notes/FavouriteButton';
import { AnswerSheet } from '../question/AnswerSheet';
import { QuestionView } from '../question/QuestionView';
import { OfflineIndicator } from '../sync/OfflineIndicator';
import { ConfirmDialog, Header, IconButton, ProgressBar, Screen } from '../ui';
import { AnswerExtras } from './AnswerExtras';
import { PracticeFooter } from './PracticeFooter';

function getFeedback(session, { stage, correct, selfMarkedPoints }, footer) {
  if (stage === 'selfMarking' && !session.isFinished) return { isSelfMarking: true };
  if (stage !== 'graded') return session.isFinished ? { footer } : undefined;
  return { correct, selfMarkedPoints, footer };
}

/**
 * One question a screen. Leaving needs no confirmation, because every change is stored. Opened
 * from the summary, on a finished session, it is read-only and shows every explanation.
 */
export function PracticeRunner({ session, questions }) {
  const styles = useStyles();
  const { t } = useTranslation(['practice', 'question']);
  const navigation = useNavigation();
  const getChapterName = useChapterName();
  const actions = usePracticeSession(session, questions);
  const [openOverlay, setOpenOverlay] = useState(null);
  const { question, answer } = actions;
  // Fetched while the student answers, so that the figures appear with the verdict.
  const statistics = useQuestionStatistics(question);
  const upcomingQuestions = useMemo(
    () => questions.slice(session.index, session.index + 2),
    [questions, session.index],
  );
  usePreparedFormulas(upcomingQuestions);
  const extras = (
    <AnswerExtras question={question} statistics={statistics} isRedo={session.isRedo} />
  );
  const { questionCount, answeredCount, unansweredCount } = summarizeSession(session);
  const isEditable = answer.stage === 'answering' && !session.isFinished && !actions.isSaving;
  const endLabel = t(session.isFinished ? 'backToSummary' : 'finish');

  function showSummary() {
    setOpenOverlay(null);
    navigation.popTo('PracticeSummary');
    actions.finish();
  }

  function handleEnd() {
    if (unansweredCount > 0 && !session.isFinished) setOpenOverlay('confirmation');
    else showSummary();
  }

  function openAnswerSheet() {
    Keyboard.dismiss();
    setOpenOverlay('answerSheet');
  }

  return (
    <Screen
      scrollable={false}
      background="card"
      header={
        <Header
          leading={session.isFinished ? 'back' : 'close'}
          title={t('position', { number: session.index + 1, total: questionCount })}
          status={<OfflineIndicator />}
          trailing={
            <View style={styles.actions}>
              <FavouriteButton questionId={question.id} />
              <IconButton
                icon="view-grid-outline"
                label={t('question:sheet.title')}
                onPress={openAnswerSheet}
              />
            </View>
          }
        />
      }
      footer={
        <PracticeFooter
          session={session}
          actions={actions}
          endAction={{ label: endLabel, onPress: handleEnd }}
        />
      }
    >
      <ProgressBar
        label={t('answeredOf', { answeredCount, questionCount })}
        progress={answeredCount / questionCount}
        height={3}
        style={styles.progress}
      />
      <QuestionView
        question={question}
        caption={getChapterName(question)}
        response={answer.response}
        onChangeResponse={isEditable ? actions.setResponse : undefined}
        feedback={getFeedback(session, answer, extras)}
      />
      {openOverlay === 'answerSheet' && (
        <AnswerSheet
          visible
          items={questions.map(({ type }, index) => ({
            sectionTitle: t(`question:types.${type}`),
            status: getAnswerStatus(session.answers[index]),
          }))}
          currentIndex={session.index}
          action={{ label: endLabel, onPress: handleEnd }}
          onSelect={(index) => {
            setOpenOverlay(null);
            actions.goToQuestion(index);
          }}
          onClose={() => setOpenOverlay(null)}
        />
      )}
      <ConfirmDialog
        visible={openOverlay === 'confirmation'}
        title={t('confirmFinish.title', { count: unansweredCount })}
        message={t('confirmFinish.message')}
        confirmLabel={t('confirmFinish.confirm')}
        cancelLabel={t('confirmFinish.cancel')}
        onConfirm={showSummary}
        onCancel={() => setOpenOverlay(null)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actions: { flexDirection: 'row' },
  progress: { borderRadius: 0, backgroundColor: colors.card },
}));
