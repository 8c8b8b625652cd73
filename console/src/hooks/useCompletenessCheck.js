import { App } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listMissingFields } from '../domain/question';

/** Returns `checkComplete()`, and QuestionForm's `showsErrors`, which a failed check turns on. */
export function useCompletenessCheck(content) {
  const { t } = useTranslation('questions');
  const { message } = App.useApp();
  const [showsErrors, setShowsErrors] = useState(false);

  function checkComplete() {
    const isComplete = listMissingFields(content).length === 0;
    setShowsErrors(!isComplete);
    if (!isComplete) message.error(t('form.incomplete'));
    return isComplete;
  }

  return { showsErrors, checkComplete };
}
