import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BankActions } from '../../components/bank/BankActions';
import { SubjectBank } from '../../components/bank/SubjectBank';
import { SubjectChips } from '../../components/bank/SubjectChips';
import { ContinuePracticeCard } from '../../components/practice/ContinuePracticeCard';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { ErrorState, LargeTitle, Screen, SkeletonList } from '../../components/ui';
import { useRefresh } from '../../hooks/useRefresh';
import { useStudentSubjects } from '../../hooks/useStudentSubjects';

/** The selected subject is the route's optional `subject` parameter, a subject code. */
export function QuestionBankScreen({ navigation, route }) {
  const { t } = useTranslation('bank');
  const refresh = useRefresh();
  const { data: subjects, isLoading, isError } = useStudentSubjects();
  const [wrongOnly, setWrongOnly] = useState(false);
  const subject = subjects?.find(({ code }) => code === route.params?.subject) ?? subjects?.[0];

  return (
    <Screen onRefresh={refresh}>
      <OfflineBanner />
      <LargeTitle title={t('title')} trailing={<BankActions subjectCode={subject?.code} />} />
      <ContinuePracticeCard />
      {isLoading && <SkeletonList />}
      {isError && (
        <ErrorState title={t('loadFailed')} message={t('errors:network')} onRetry={refresh} />
      )}
      {subject && (
        <>
          <SubjectChips
            subjects={subjects}
            selectedCode={subject.code}
            onSelect={(code) => navigation.setParams({ subject: code })}
          />
          <SubjectBank
            key={subject.code}
            subject={subject}
            wrongOnly={wrongOnly}
            onWrongOnlyChange={setWrongOnly}
          />
        </>
      )}
    </Screen>
  );
}
