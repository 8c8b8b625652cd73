import { useTranslation } from 'react-i18next';

import { useNewQuestions } from '../../hooks/useNewQuestions';
import { useStartPractice } from '../../hooks/useStartPractice';
import { Banner } from '../ui';

/** Offers the questions published since the last visit. `bank` is from useSubjectBank. */
export function NewQuestionsBanner({ subjectCode, bank }) {
  const { t } = useTranslation('bank');
  const startPractice = useStartPractice();
  const { count, filter } = useNewQuestions(subjectCode, bank);
  if (count === 0) return null;
  return (
    <Banner
      tone="primary"
      icon="new-box"
      message={t('newQuestions', { count })}
      action={{
        label: t('practiseNew'),
        onPress: () => startPractice({ subject: subjectCode, ...filter }),
      }}
    />
  );
}
