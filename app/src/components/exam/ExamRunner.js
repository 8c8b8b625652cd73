import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { findResponse, listQuestionSections } from '../../domain/exam';
import { isBlankResponse } from '../../domain/question';
import { useExamDraft } from '../../hooks/useExamDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles, spacing } from '../../styles';
import { AnswerSheet } from '../question/AnswerSheet';
import { PagingFooter } from '../question/PagingFooter';
import { QuestionView } from '../question/QuestionView';
import { Banner, ConfirmDialog, Header, IconButton, ProgressBar, Screen } from '../ui';
import { Countdown } from './Countdown';
import { LeaveGuard } from './LeaveGuard';

/** An open exam, one question a screen. ExamSupervisors sends its answers and ends it on time. */
export function ExamRunner({ result, questions }) {
  const styles = useStyles();
  const { t } = useTranslation(['exam', 'question']);
  const isOnline = useIsOnline();
  const draft = useExamDraft(result);
  const [openOverlay, setOpenOverlay] = useState(null);
  const { index, answers, flaggedIds } = draft;
  const question = questions[index];
  const isFlagged = flaggedIds.includes(question.id);

  const sheetItems = listQuestionSections(result.sections).map((section, questionIndex) => {
    const { id } = questions[questionIndex];
    return {
      sectionTitle: `${section.name} · ${t('question:marks', { count: section.totalPoints })}`,
      status: isBlankResponse(findResponse(answers, id)) ? 'unanswered' : 'answered',
      isFlagged: flaggedIds.includes(id),
    };
  });
  const total = questions.length;
  const blankCount = sheetItems.filter(({ status }) => status === 'unanswered').length;
  const caption = [
    t('position', { number: index + 1, total }),
    // A written question's heading shows its marks already.
    question.type !== 'written' && t('question:marks', { count: question.points }),
  ];
  const closeOverlay = () => setOpenOverlay(null);

  function openAnswerSheet() {
    Keyboard.dismiss();
    setOpenOverlay('answerSheet');
  }

  const headerActions = (
    <>
      <IconButton
        icon={isFlagged ? 'flag' : 'flag-outline'}
        color={isFlagged ? 'warning' : 'text'}
        label={t(isFlagged ? 'unflag' : 'flag')}
        onPress={() => draft.toggleFlag(question.id)}
      />
      <IconButton
        icon="view-grid-outline"
        label={t('question:sheet.title')}
        onPress={openAnswerSheet}
      />
    </>
  );
  const mainAction =
    index < total - 1
      ? { label: t('next'), onPress: () => draft.goToQuestion(index + 1) }
      : { label: t('checkAndSubmit'), onPress: openAnswerSheet };

  return (
    <Screen
      scrollable={false}
      background="card"
      header={
        <Header
          leading="close"
          title={<Countdown deadlineAt={result.deadlineAt} />}
          trailing={headerActions}
        />
      }
      footer={
        <PagingFooter
          onPrevious={index > 0 ? () => draft.goToQuestion(index - 1) : undefined}
          action={mainAction}
        />
      }
    >
      <ProgressBar
        label={t('question:sheet.progress', { answered: total - blankCount, left: blankCount })}
        progress={1 - blankCount / total}
        height={3}
        style={styles.progress}
      />
      {!isOnline && <Banner icon="wifi-off" message={t('offlineExam')} style={styles.banner} />}
      <QuestionView
        question={question}
        caption={caption.filter(Boolean).join(' · ')}
        response={findResponse(answers, question.id)}
        onChangeResponse={(response) => draft.setResponse(question.id, response)}
      />
      <AnswerSheet
        visible={openOverlay === 'answerSheet'}
        items={sheetItems}
        currentIndex={index}
        action={{ label: t('submit.open'), onPress: () => setOpenOverlay('confirmation') }}
        onSelect={(selectedIndex) => {
          closeOverlay();
          draft.goToQuestion(selectedIndex);
        }}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        visible={openOverlay === 'confirmation'}
        title={blankCount > 0 ? t('submit.withBlanks', { count: blankCount }) : t('submit.title')}
        message={t('submit.message')}
        confirmLabel={t('submit.confirm')}
        cancelLabel={t('keepAnswering')}
        onConfirm={draft.submit}
        onCancel={closeOverlay}
      />
      <LeaveGuard />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: { borderRadius: 0, backgroundColor: colors.card },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
}));
