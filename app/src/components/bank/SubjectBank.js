import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchFilter } from '../../domain/questionSelection';
import { buildSyllabusTree, listExamYears } from '../../domain/syllabusTree';
import { useQuestionResults } from '../../hooks/useQuestionResults';
import { useStartPractice } from '../../hooks/useStartPractice';
import { useSubjectBank } from '../../hooks/useSubjectBank';
import { Banner, showToast } from '../ui';
import { BankSyncHeader } from './BankSyncHeader';
import { EmptyBank } from './EmptyBank';
import { PaperFilterSheet } from './PaperFilterSheet';
import { PracticeCard } from './PracticeCard';
import { SyllabusTree } from './SyllabusTree';

/** Everything under the subject chips, for one StudentSubject. */
export function SubjectBank({ subject, wrongOnly, onWrongOnlyChange }) {
  const { t } = useTranslation('bank');
  const navigation = useNavigation();
  const startPractice = useStartPractice();
  const bank = useSubjectBank(subject.code);
  const results = useQuestionResults(subject.code).data;
  const [filter, setFilter] = useState({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const { entries } = bank;
  const hasQuestions = entries?.length > 0;
  const years = useMemo(() => listExamYears(entries ?? []), [entries]);
  const nodes = useMemo(() => {
    const shownEntries = (entries ?? []).filter((entry) => matchFilter(entry, filter));
    return buildSyllabusTree(subject.chapters, shownEntries, results ?? []);
  }, [subject.chapters, entries, filter, results]);

  function practiseChapters(chapterIds) {
    startPractice({ subject: subject.code, chapterIds, wrongOnly, ...filter });
  }

  function openPaperFilter() {
    if (years.length > 0) setIsFilterOpen(true);
    else showToast({ message: t('papers.none'), icon: 'information-outline' });
  }

  const shortcuts = [
    {
      label: t('exam:title'),
      icon: 'timer-outline',
      tone: 'primary',
      onPress: () => navigation.navigate('MockPapers', { subject: subject.code }),
    },
    {
      label: t('papers.title'),
      icon: 'file-document-multiple-outline',
      tone: 'maths',
      onPress: openPaperFilter,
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
  ];

  return (
    <>
      <PracticeCard
        shortcuts={shortcuts}
        canPractise={hasQuestions}
        onPractise={() => practiseChapters(undefined)}
        wrongOnly={wrongOnly}
        onWrongOnlyChange={onWrongOnlyChange}
      />
      {Boolean(filter.examYear || filter.pastPapersOnly) && (
        <Banner
          tone="primary"
          icon="filter-outline"
          message={t(filter.examYear ? 'papers.showingYear' : 'papers.showingAllYears', filter)}
          action={{ label: t('papers.clear'), onPress: () => setFilter({}) }}
        />
      )}
      <BankSyncHeader syllabusYear={subject.syllabusYear} bank={bank} />
      {hasQuestions ? (
        <SyllabusTree nodes={nodes} onPractise={(node) => practiseChapters(node.chapterIds)} />
      ) : (
        <EmptyBank bank={bank} />
      )}
      <PaperFilterSheet
        visible={isFilterOpen}
        years={years}
        filter={filter}
        onChange={setFilter}
        onClose={() => setIsFilterOpen(false)}
      />
    </>
  );
}
