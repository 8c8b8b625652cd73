import { useTranslation } from 'react-i18next';

import { isBlankResponse } from '../../domain/question';
import { NoteButton } from '../notes/NoteButton';
import { PagingFooter } from '../question/PagingFooter';
import { IconButton } from '../ui';
import { SelfMarkFooter } from './SelfMarkFooter';

/** The actions on the current question. `actions` comes from usePracticeSession. */
export function PracticeFooter({ session, actions, endAction }) {
  const { t } = useTranslation('practice');
  const { question, answer, isSaving, submit, goToQuestion } = actions;
  const { index, isFinished } = session;
  if (answer.stage === 'selfMarking' && !isFinished) return <SelfMarkFooter actions={actions} />;

  const isAnswering = answer.stage === 'answering' && !isFinished;
  const isWritten = question.type === 'written';
  const isLast = index === session.answers.length - 1;
  const nextAction = isLast
    ? endAction
    : { label: t('next'), onPress: () => goToQuestion(index + 1) };
  const submitAction = {
    label: t(isWritten ? 'showModelAnswer' : 'submit'),
    disabled: !isWritten && isBlankResponse(answer.response),
    loading: isSaving,
    onPress: submit,
  };
  return (
    <PagingFooter
      onPrevious={index > 0 ? () => goToQuestion(index - 1) : undefined}
      leading={!isAnswering && <NoteButton questionId={question.id} variant="secondary" />}
      action={isAnswering ? submitAction : nextAction}
    >
      {isAnswering && (
        <IconButton
          icon="chevron-right"
          variant="secondary"
          label={t('skip')}
          onPress={nextAction.onPress}
        />
      )}
    </PagingFooter>
  );
}
