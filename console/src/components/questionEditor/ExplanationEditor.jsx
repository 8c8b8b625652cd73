import { useMutation } from '@tanstack/react-query';
import { Button } from 'antd';
import { useTranslation } from 'react-i18next';
import { saveExplanation } from '../../api/questionApi';
import { useFeedback } from '../../hooks/useFeedback';
import { useQuestionDraft } from '../../hooks/useQuestionDraft';
import { Panel } from '../ui';
import { ConflictDialog } from './ConflictDialog';
import { EditorLayout } from './EditorLayout';
import { QuestionHeader } from './QuestionHeader';
import { SaveBar } from './SaveBar';
import { RichTextField } from './RichTextField';

/** A teacher's page for a question: only the explanation can change. */
export function ExplanationEditor({ question }) {
  const { t } = useTranslation('questions');
  const { showSuccess, showError } = useFeedback();
  const draft = useQuestionDraft(question, saveExplanation);
  const { content, setContent, isDirty } = draft;
  const saving = useMutation({
    mutationFn: draft.save,
    onSuccess: (saved) => saved && showSuccess(t('editor.draftSaved')),
    onError: showError,
  });
  return (
    <>
      <QuestionHeader title={t('editor.explanationTitle')} question={question} />
      <EditorLayout content={content}>
        <Panel>
          <RichTextField
            label={t('sections.explanation')}
            hint={t('form.markupHint')}
            minRows={14}
            value={content.explanation}
            onChange={(explanation) => setContent({ ...content, explanation })}
          />
        </Panel>
      </EditorLayout>
      <SaveBar isDirty={isDirty} status={t('editor.explanationHint')}>
        <Button
          type="primary"
          disabled={!isDirty}
          loading={saving.isPending}
          onClick={() => saving.mutate()}
        >
          {t('editor.saveExplanation')}
        </Button>
      </SaveBar>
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
