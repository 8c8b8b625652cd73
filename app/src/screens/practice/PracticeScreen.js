import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PracticeFrame } from '../../components/practice/PracticeFrame';
import { PracticeRunner } from '../../components/practice/PracticeRunner';
import { PracticeStarter } from '../../components/practice/PracticeStarter';
import { StoredPractice } from '../../components/practice/StoredPractice';
import { Button, EmptyState } from '../../components/ui';
import { useUserData } from '../../context/UserDataContext';
import { hasUnsubmittedText } from '../../domain/practiceSession';

/** Starts the practice in `route.params.request`, or without one shows the latest practice. */
export function PracticeScreen({ navigation, route }) {
  const { t } = useTranslation('practice');
  const { practice } = useUserData();
  const [wouldLoseText, setWouldLoseText] = useState(() =>
    hasUnsubmittedText(practice.getState().session),
  );
  const request = route.params?.request;
  const showLatestPractice = () => navigation.setParams({ request: undefined });

  if (!request) return <StoredPractice component={PracticeRunner} />;
  if (!wouldLoseText) return <PracticeStarter request={request} onStarted={showLatestPractice} />;
  return (
    <PracticeFrame
      footer={
        <>
          <Button label={t('unfinished.resume')} onPress={showLatestPractice} />
          <Button
            label={t('unfinished.discard')}
            variant="secondary"
            onPress={() => setWouldLoseText(false)}
          />
        </>
      }
    >
      <EmptyState
        icon="pencil-outline"
        title={t('unfinished.title')}
        message={t('unfinished.message')}
      />
    </PracticeFrame>
  );
}
