import { useTranslation } from 'react-i18next';

import { typesetFormula } from '../components/richText/inlineMetrics';
import { useServices } from '../context/ServicesContext';
import { listFigureNames } from '../domain/questionFigures';
import { orderByPassage } from '../domain/questionSelection';
import { buildNotebookHtml } from '../utils/buildNotebookHtml';
import { useBank } from './useBank';
import { useClock } from './useClock';
import { useDateFormat } from './useDateFormat';
import { useQuestionCaption } from './useQuestionCaption';
import { useQuestionNotes } from './useQuestionNotes';

/** Returns `exportQuestions(questionIds)`, which shares those on the device as a PDF. */
export function useNotebookExport() {
  const { t, i18n } = useTranslation('notebook');
  const { printer, figureStore } = useServices();
  const { getQuestions } = useBank();
  const { getNote } = useQuestionNotes();
  const getCaption = useQuestionCaption();
  const formatDate = useDateFormat();
  const clock = useClock();

  async function loadFigure(name) {
    try {
      return [name, await printer.embedImage(await figureStore.load(name))];
    } catch (error) {
      console.warn(`Figure ${name} left out of the PDF`, error);
      return [name, undefined];
    }
  }

  function createEntry(question) {
    const position = question.passage && t('passageQuestion', { index: question.passageIndex });
    const parts = [t(`question:types.${question.type}`), getCaption(question), position];
    const caption = parts.filter(Boolean).join(' · ');
    return { question, caption, noteText: getNote(question.id).text };
  }

  return async function exportQuestions(questionIds) {
    const questions = orderByPassage(await getQuestions(questionIds));
    if (questions.length === 0) throw new Error('The device holds none of questionIds');
    const figureUris = new Map(await Promise.all(listFigureNames(questions).map(loadFigure)));
    const date = formatDate(clock.now(), 'fullDate');
    const labels = {
      language: i18n.language,
      title: t('title'),
      subtitle: t('export.subtitle', { count: questions.length, date }),
      answers: t('export.answers'),
      note: t('notes:myNote'),
    };
    const typeset = (node) => typesetFormula(node, { isDisplayStyle: true });
    const html = await buildNotebookHtml(questions.map(createEntry), labels, {
      typeset,
      figureUris,
    });
    await printer.sharePdf({ html, title: labels.title });
  };
}
