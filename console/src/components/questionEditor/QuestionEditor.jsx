import { useMutation } from '@tanstack/react-query';
import { Alert, Button } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveDraft, setInPracticeBank } from '../../api/questionApi';
import { useCompletenessCheck } from '../../hooks/useCompletenessCheck';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useFeedback } from '../../hooks/useFeedback';
import { useQuestionDraft } from '../../hooks/useQuestionDraft';
import { useQuestionChange } from '../../hooks/useQuestions';
import { useRegradeOffer } from '../../hooks/useRegradeOffer';
import { ConflictDialog } from './ConflictDialog';
import { KeepOutField } from './KeepOutField';
import { PassageDialog } from './PassageDialog';
import { PassageGroupPanel } from './PassageGroupPanel';
import { QuestionForm } from './QuestionForm';
import { QuestionHeader } from './QuestionHeader';
import { QuestionMenu } from './QuestionMenu';
import { SaveBar } from './SaveBar';
import { SaveButtons } from './SaveButtons';

/** An editor's page for a stored question. */
export function QuestionEditor({ question }) {
  const { t } = useTranslation('questions');
  const formatDate = useDateFormat();
  const { showSuccess, showError } = useFeedback();
  const change = useQuestionChange();
  const offerRegrade = useRegradeOffer();
  const draft = useQuestionDraft(question, saveDraft);
  const { content, setContent, isDirty } = draft;
  const { showsErrors, checkComplete } = useCompletenessCheck(content);
  const [isEditingPassage, setIsEditingPassage] = useState(false);
  const practiceChange = useMutation({
    mutationFn: (inPracticeBank) => change(setInPracticeBank, question.id, inPracticeBank),
    onSuccess: () => showSuccess(t('saved')),
    onError: showError,
  });

  async function handleSave() {
    if (await draft.save()) showSuccess(t('editor.draftSaved'));
  }

  async function handlePublish() {
    const published = checkComplete() && (await draft.publish());
    if (!published) return;
    showSuccess(t('editor.published'));
    if (published.canRegrade) offerRegrade([question.id]);
  }

  const isInGroup =
    Boolean(question.passageId) && content.passage === draft.baseline.content.passage;
  const groupPanel = (
    <PassageGroupPanel
      question={question}
      content={content}
      update={(changes) => setContent({ ...content, ...changes })}
      onEditPassage={() => setIsEditingPassage(true)}
    />
  );
  const regradeButton = (
    <Button onClick={() => offerRegrade([question.id])}>{t('regrade.action')}</Button>
  );

  return (
    <>
      <QuestionHeader
        title={t('editor.title')}
        question={question}
        onRestore={setContent}
        menu={<QuestionMenu question={question} onDiscarded={draft.acceptQuestion} />}
      />
      {question.canRegrade && (
        <Alert showIcon type="warning" title={t('regrade.pending')} action={regradeButton} />
      )}
      <QuestionForm
        subjectCode={question.subject}
        content={content}
        onChange={setContent}
        showsErrors={showsErrors}
        passagePanel={isInGroup ? groupPanel : null}
      >
        <KeepOutField
          inPracticeBank={
            practiceChange.isPending ? practiceChange.variables : question.inPracticeBank
          }
          isDisabled={practiceChange.isPending}
          onChange={practiceChange.mutate}
        />
      </QuestionForm>
      <SaveBar
        isDirty={isDirty}
        status={t('editor.changedAt', { time: formatDate(question.updatedAt, 'timestamp') })}
      >
        <SaveButtons
          canSave={isDirty}
          canPublish={isDirty || question.hasDraft || question.state === 'retired'}
          onSave={handleSave}
          onPublish={handlePublish}
        />
      </SaveBar>
      {isEditingPassage && (
        <PassageDialog
          passageId={question.passageId}
          text={content.passage}
          onSaved={(passage) => draft.applyStoredChanges({ passage })}
          onClose={() => setIsEditingPassage(false)}
        />
      )}
      {draft.conflict && (
        <ConflictDialog
          conflict={draft.conflict}
          onResolve={draft.resolveConflict}
          onClose={draft.dismissConflict}
        />
      )}
    </>
  );
}
