import { getMasteryByChapter } from '../domain/mastery';
import {
  expandChapterIds,
  listUnmasteredIds,
  orderByPassage,
  practiceSize,
  selectQuestionIds,
} from '../domain/questionSelection';
import { useBank } from './useBank';
import { useNotebook } from './useNotebook';
import { useQuestionResults } from './useQuestionResults';
import { useSubjects } from './useSubjects';

/**
 * Returns `selectQuestions()`, which reads the bodies of the questions that `request` selects and
 * no others. `isReady` is false while the history that the selection uses is first fetched.
 * `readMastery()` resolves to the mastery by chapter id, or to undefined without a subject's results.
 *
 * @param {import('./useStartPractice').PracticeRequest} [request]
 */
export function useQuestionSelection(request = {}) {
  const { subject, questionIds, wrongOnly, isRedo } = request;
  const bank = useBank();
  const notebook = useNotebook({ refetchOnMount: false });
  const results = useQuestionResults(subject);
  const subjects = useSubjects().data?.items;

  async function selectIds() {
    if (questionIds) return questionIds;
    const listWrongIds = () => listUnmasteredIds(notebook.data ?? [], subject);
    if (isRedo || !subject) return listWrongIds().slice(0, practiceSize);

    const wrongIds = wrongOnly && new Set(listWrongIds());
    const entries = await bank.listEntries(subject);
    const chapters = subjects?.find(({ code }) => code === subject)?.chapters ?? [];
    const chapterIds = request.chapterIds && expandChapterIds(request.chapterIds, chapters);
    return selectQuestionIds({
      entries: wrongIds ? entries.filter((entry) => wrongIds.has(entry.id)) : entries,
      results: results.data ?? [],
      chapters,
      filter: { ...request, chapterIds },
      random: Math.random,
    });
  }

  async function readMastery() {
    return results.data && getMasteryByChapter(await bank.listEntries(subject), results.data);
  }

  const needsNotebook = !questionIds && (wrongOnly || isRedo);
  const needsResults = !questionIds && !isRedo;
  return {
    isReady: !(needsNotebook && notebook.isLoading) && !(needsResults && results.isLoading),
    readMastery,
    selectQuestions: async () => orderByPassage(await bank.getQuestions(await selectIds())),
  };
}
