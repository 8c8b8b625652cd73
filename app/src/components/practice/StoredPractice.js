import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePracticeQuestions } from '../../hooks/usePracticeQuestions';
import { EmptyState, ErrorState } from '../ui';
import { PracticeFrame } from './PracticeFrame';
import { QuestionSkeleton } from './QuestionSkeleton';

/** Reads the latest practice and renders `component` with its `session` and `questions`. */
export function StoredPractice({ component: Component }) {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const { session, questions, error, refetch } = usePracticeQuestions();
  if (session && questions) return <Component session={session} questions={questions} />;
  return (
    <PracticeFrame>
      {session && (error ? <ErrorState error={error} onRetry={refetch} /> : <QuestionSkeleton />)}
      {!session && (
        <EmptyState
          icon="text-box-remove-outline"
          title={t('lost.title')}
          message={t('lost.message')}
          action={{ label: t('goBack'), onPress: () => navigation.goBack() }}
        />
      )}
    </PracticeFrame>
  );
}
