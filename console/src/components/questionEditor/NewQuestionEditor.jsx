import { App, Typography } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';
import { createQuestion, publishQuestion } from '../../api/questionApi';
import { toRequestContent } from '../../domain/question';
import { listChangedSections } from '../../domain/questionChanges';
import { useCompletenessCheck } from '../../hooks/useCompletenessCheck';
import { useFeedback } from '../../hooks/useFeedback';
import { useParentLink } from '../../hooks/useParentLink';
import { useQuestionChange } from '../../hooks/useQuestions';
import { SubjectSelect } from '../questions/SubjectSelect';
import { PageHeader } from '../ui';
import { KeepOutField } from './KeepOutField';
import { QuestionForm } from './QuestionForm';
import { SaveBar } from './SaveBar';
import { SaveButtons } from './SaveButtons';

/** The form of a question that is not stored yet. `initial` is `{subject, content, inPracticeBank}`. */
export function NewQuestionEditor({ initial }) {
  const { t } = useTranslation('questions');
  const { message } = App.useApp();
  const { showSuccess } = useFeedback();
  const navigate = useNavigate();
  const location = useLocation();
  const parentLink = useParentLink();
  const change = useQuestionChange();
  const [subject, setSubject] = useState(initial.subject);
  const [content, setContent] = useState(initial.content);
  const [inPracticeBank, setInPracticeBank] = useState(initial.inPracticeBank);
  const [showsSubjectError, setShowsSubjectError] = useState(false);
  const { showsErrors, checkComplete } = useCompletenessCheck(content);
  const isDirty = listChangedSections(initial.content, content).length > 0;

  function changeSubject(code) {
    setSubject(code);
    setContent({ ...content, chapterId: null });
  }

  function checkSubject() {
    setShowsSubjectError(true);
    if (!subject) message.error(t('editor.chooseSubject'));
    return Boolean(subject);
  }

  function createDraft() {
    return change(createQuestion, { subject, content: toRequestContent(content), inPracticeBank });
  }

  function openEditor({ id }) {
    return navigate(`/questions/${id}`, {
      replace: true,
      state: { ...location.state, isSaved: true },
    });
  }

  async function handleSave() {
    if (!checkSubject()) return;
    await openEditor(await createDraft());
    showSuccess(t('editor.draftSaved'));
  }

  async function handlePublish() {
    if (!checkSubject() || !checkComplete()) return;
    const question = await createDraft();
    // The draft is stored even if publishing fails, so a retry must not create another.
    await change(publishQuestion, question).finally(() => openEditor(question));
    showSuccess(t('editor.published'));
  }

  const subjectField = (
    <label>
      <Typography.Text strong>{t('subject')}</Typography.Text>
      <SubjectSelect
        value={subject}
        onChange={changeSubject}

        status={showsSubjectError && !subject ? 'error' : undefined}
        style={{ width: 240, marginInlineStart: 12 }}
      />
    </label>
  );
  return (
    <>
      <PageHeader title={t('new')} parent={parentLink} actions={subjectField} />
      <QuestionForm
        subjectCode={subject}
        content={content}
        onChange={setContent}
        showsErrors={showsErrors}
      >
        <KeepOutField inPracticeBank={inPracticeBank} onChange={setInPracticeBank} />
      </QuestionForm>
      <SaveBar isDirty={isDirty} status={t('editor.draftHint')}>
        <SaveButtons canSave={isDirty} canPublish onSave={handleSave} onPublish={handlePublish} />
      </SaveBar>
    </>
  );
}
