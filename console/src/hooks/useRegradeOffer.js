import { App } from 'antd';
import { useTranslation } from 'react-i18next';
import { regradeQuestion } from '../api/questionApi';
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
  const { modal } = App.useApp();
  const { showSuccess, showError } = useFeedback();
  const change = useQuestionChange();
  return function offerRegrade(ids) {
    if (ids.length === 0) return;
    modal.confirm({
      icon: null,
      centered: true,
      title: t('regrade.title'),
      content: t('regrade.message', { count: ids.length }),
      okText: t('regrade.action'),
      cancelText: t('regrade.later'),
      onOk: () =>
        change(regradeQuestions, ids).then(
          (total) => showSuccess(t('regrade.done', total)),
          showError,
        ),
    });
  };
}
