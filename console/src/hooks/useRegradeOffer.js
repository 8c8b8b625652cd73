import { useTranslation } from 'react-i18next';
import { regradeQuestion } from '../api/questionApi';
import { useConfirm } from './useConfirm';
import { useFeedback } from './useFeedback';
import { useQuestionChange } from './useQuestions';

async function regradeQuestions(client, ids) {
  const total = { attemptCount: 0, changedCount: 0 };
  for (const id of ids) {
    const { attemptCount, changedCount } = await regradeQuestion(client, id);
    total.attemptCount += attemptCount;
    total.changedCount += changedCount;
  }
  return total;
}

/** Returns `offerRegrade(ids)` for questions whose answer key was corrected; `ids` may be empty. */
export function useRegradeOffer() {
  const { t } = useTranslation('questions');
  const confirm = useConfirm();
  const { showSuccess } = useFeedback();
  const change = useQuestionChange();
  return function offerRegrade(ids) {
    if (ids.length === 0) return;
    confirm({
      title: t('regrade.title'),
      message: t('regrade.message', { count: ids.length }),
      actionLabel: t('regrade.action'),
      cancelLabel: t('regrade.later'),
      async onConfirm() {
        showSuccess(t('regrade.done', await change(regradeQuestions, ids)));
      },
    });
  };
}
