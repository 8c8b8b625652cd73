import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { minMasteryAnswerCount } from '../../domain/mastery';
import { listExamYears } from '../../domain/syllabusTree';
import { useStartPractice } from '../../hooks/useStartPractice';
import { useSubjectBank } from '../../hooks/useSubjectBank';
import { Text } from '../ui';
import { BankSyncHeader } from './BankSyncHeader';
import { EmptyBank } from './EmptyBank';
import { FormulaWarmUp } from './FormulaWarmUp';
import { NewQuestionsBanner } from './NewQuestionsBanner';
import { PaperFilter } from './PaperFilter';
import { PracticeCard } from './PracticeCard';
import { SyllabusProgress } from './SyllabusProgress';

/** Everything under the subject chips, for one StudentSubject. */
export function SubjectBank({ subject, wrongOnly, onWrongOnlyChange }) {
  const { t } = useTranslation('bank');
  const navigation = useNavigation();
  const startPractice = useStartPractice();
  const bank = useSubjectBank(subject.code);
  const [filter, setFilter] = useState({});

  const { entries } = bank;
  const hasQuestions = entries?.length > 0;
  const isUnavailable =
    entries?.length === 0 && (Boolean(bank.summary.syncedAt) || bank.sync?.status === 'failed');
  const years = useMemo(() => listExamYears(entries ?? []), [entries]);

  function practiseChapters(chapterIds) {
    startPractice({ subject: subject.code, chapterIds, wrongOnly, ...filter });
  }

  const shortcuts = [
    {
      label: t('exam:title'),
      icon: 'timer-outline',
      tone: 'primary',
      onPress: () => navigation.navigate('MockPapers', { subject: subject.code }),
    },
    {
      label: t('shortcuts.notebook'),
      icon: 'notebook-outline',
      tone: 'danger',
      onPress: () => navigation.navigate('Notebook'),
    },
    {
      label: t('homework:title'),
      icon: 'clipboard-edit-outline',
      tone: 'warning',
      onPress: () => navigation.navigate('HomeworkList'),
    },
    {
      label: t('insights:title'),
      icon: 'chart-line',
      tone: 'success',
      onPress: () => navigation.navigate('Insights', { subject: subject.code }),
    },
  ];

  return (
    <>
      <PracticeCard
        shortcuts={shortcuts}
        showsPractice={!isUnavailable}
        canPractise={hasQuestions}
        onPractise={() => practiseChapters(undefined)}
        wrongOnly={wrongOnly}
        onWrongOnlyChange={onWrongOnlyChange}
      />
      <NewQuestionsBanner subjectCode={subject.code} bank={bank} />
      <BankSyncHeader syllabusYear={subject.syllabusYear} bank={bank} />
      {years.length > 0 && <PaperFilter years={years} filter={filter} onChange={setFilter} />}
      {hasQuestions ? (
        <>
          <FormulaWarmUp entries={entries} />
          <SyllabusProgress
            subject={subject}
            entries={entries}
            filter={filter}
            onPractise={(node) => practiseChapters(node.chapterIds)}
          />
          <Text variant="caption" color="textMuted">
            {t('legend', { minMasteryAnswerCount })}
          </Text>
        </>
      ) : (
        <EmptyBank bank={bank} />
      )}
    </>
  );
}
