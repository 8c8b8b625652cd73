import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../ui';

/** The screen around each state of a practice that has no question to show. */
export function PracticeFrame({ footer, children }) {
  const { t } = useTranslation('practice');
  return (
    <Screen
      background="card"
      header={<Header leading="close" title={t('title')} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
