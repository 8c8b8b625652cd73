import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { discardDraft, fetchQuestion, retireQuestion } from '../../api/questionApi';
import { useApiClient } from '../../hooks/useApiClient';
import { useConfirm } from '../../hooks/useConfirm';
import { useFeedback } from '../../hooks/useFeedback';
import { useParentLink } from '../../hooks/useParentLink';
import { useQuestionChange } from '../../hooks/useQuestions';
import { RowMenu } from '../ui';

/** `onDiscarded` gets the question once it is back at its published version. */
export function QuestionMenu({ question, onDiscarded }) {
  const { t } = useTranslation('questions');
  const navigate = useNavigate();
  const parentLink = useParentLink();
  const client = useApiClient();
  const change = useQuestionChange();
  const confirm = useConfirm();
  const { showSuccess, showError } = useFeedback();
  const { id, state, hasDraft } = question;
  const isUnpublished = state === 'draft';

  async function deleteQuestion() {
    await discardDraft(client, question);
    navigate(parentLink.to, { state: { isSaved: true } });
  }

  async function revertQuestion() {
    await change(discardDraft, question);
    onDiscarded(await fetchQuestion(client, id));
  }

  function confirmDiscard() {
    confirm({
      isDanger: true,
      title: t('editor.discardTitle'),
      message: isUnpublished ? t('editor.deleteMessage') : t('editor.discardMessage'),
      actionLabel: t('editor.discard'),
      successMessage: t('editor.discarded'),
      onConfirm: isUnpublished ? deleteQuestion : revertQuestion,
    });
  }

  function confirmRetire() {
    confirm({
      isDanger: true,
      title: t('editor.retireTitle'),
      message: t('editor.retireMessage'),
      actionLabel: t('editor.retire'),
      successMessage: t('editor.retired'),
      onConfirm: () => change(retireQuestion, id),
    });
  }

  function copyId() {
    navigator.clipboard.writeText(id).then(() => showSuccess(t('editor.idCopied')), showError);
  }

  const items = [
    { key: 'copy', label: t('editor.copyId'), onClick: copyId },
    hasDraft && {
      key: 'discard',
      danger: true,
      label: t('editor.discard'),
      onClick: confirmDiscard,
    },
    state === 'published' && {
      key: 'retire',
      danger: true,
      label: t('editor.retire'),
      onClick: confirmRetire,
    },
  ];
  return <RowMenu name={t('question')} items={items.filter(Boolean)} />;
}
