import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isBlankResponse } from '../../domain/question';
import { spacing } from '../../styles';
import { NoteButton } from '../notes/NoteButton';
import { Button, IconButton } from '../ui';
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
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        variant="secondary"
        label={t('previous')}
        disabled={index === 0}
        onPress={() => goToQuestion(index - 1)}
      />
      {!isAnswering && <NoteButton questionId={question.id} variant="secondary" />}
      <Button {...(isAnswering ? submitAction : nextAction)} style={styles.main} />
      {isAnswering && (
        <IconButton
          icon="chevron-right"
          variant="secondary"
          label={t('skip')}
          onPress={nextAction.onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  main: { flex: 1 },
});
