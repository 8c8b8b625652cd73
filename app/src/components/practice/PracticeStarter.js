import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSessionStart } from '../../hooks/useSessionStart';
import { EmptyState, ErrorState } from '../ui';
import { PracticeFrame } from './PracticeFrame';
import { QuestionSkeleton } from './QuestionSkeleton';

/** Starts the practice that `request` describes, or says why it cannot start. */
export function PracticeStarter({ request, onStarted }) {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const { status, error, retry } = useSessionStart(request, onStarted);
  const isFromNotebook = request.wrongOnly || request.isRedo;
  const emptyKey = isFromNotebook ? 'noMistakes' : 'noQuestions';
  return (
    <PracticeFrame>
      {status === 'loading' && <QuestionSkeleton />}
      {status === 'failed' && <ErrorState error={error} onRetry={retry} />}
      {status === 'notDownloaded' && (
        <ErrorState
          title={t('notDownloaded.title')}
          message={t('notDownloaded.message')}
          onRetry={retry}
        />
      )}
      {status === 'empty' && (
        <EmptyState
          icon={isFromNotebook ? 'check-decagram-outline' : 'text-box-search-outline'}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
          action={{ label: t('goBack'), onPress: () => navigation.goBack() }}
        />
      )}
    </PracticeFrame>
  );
}
