import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { parse } from 'yaml';
import contentDirectory from './contentDirectory.js';

export const demoSubjects = ['politics', 'english', 'maths', 'cs-408'];

const figureDirectory = path.join(contentDirectory, 'figures');
const figureReferencePattern = /(?<=!\[[^\]]*\]\()[\w-]+\.png(?=\))/g;

const optionColumns = [...'ABCDEFGH'].map((letter) => `option${letter}`);
const importColumns = [
  'questionId',
  'chapter',
  'type',
  'passage',
  'stem',
  ...optionColumns,
  'answer',
  'acceptedAnswers',
  'explanation',
  'points',
  'examYear',
  'sourcePaper',
];

const undatedSourcePaper = { en: 'Model-written demo', zh: '模型编写的示例' };
// The app lists a question that has an examYear among the past papers, so its label disclaims that.
const datedSourcePaper = {
  en: 'Model-written demo, not a real past paper',
  zh: '模型编写的示例，非真题',
};

/** Returns the absolute paths of the PNG files that the questions reference. */
export function listFigureFiles() {
  return listFiles(figureDirectory, '.png');
}

/** Returns the questions of `subjectCode` in `language` ('en' or 'zh'), with passage groups flattened. */
export function loadQuestions(subjectCode, language) {
  return listFiles(path.join(contentDirectory, 'questions', subjectCode), '.yaml')
    .flatMap((filePath) => parse(readFileSync(filePath, 'utf8')))
    .flatMap(flattenPassageGroup)
    .map((question) => localizeQuestion(question, language));
}

/** Returns the questions of `subjectCode` in `language` as CSV text for `ashore import-questions`. */
export function buildQuestionCsv(subjectCode, language) {
  return formatQuestionCsv(loadQuestions(subjectCode, language));
}

/** Returns `questions`, in the shape that loadQuestions returns, as CSV text. */
export function formatQuestionCsv(questions) {
  return stringify(questions.map(buildImportRow), { header: true, columns: importColumns });
}

function listFiles(directory, extension) {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

/** A question inherits every field of its group: chapter, passage, a shared option pool and so on. */
function flattenPassageGroup({ questions, ...fields }) {
  return questions ? questions.map((question) => ({ ...fields, ...question })) : [fields];
}

function localizeQuestion(question, language) {
  const localizeText = (text) =>
    (typeof text === 'string' ? text : text[language]).replace(
      figureReferencePattern,
      buildFigureUrl,
    );

  return {
    ...question,
    passage: localizeText(question.passage ?? ''),
    stem: localizeText(question.stem),
    options: (question.options ?? []).map(localizeText),
    answer: [question.answer].flat().map(localizeText),
    explanation: localizeText(question.explanation),
    sourcePaper: localizeText(question.examYear ? datedSourcePaper : undatedSourcePaper),
  };
}

function buildFigureUrl(fileName) {
  const fileBytes = readFileSync(path.join(figureDirectory, fileName));
  return `/figures/${createHash('sha256').update(fileBytes).digest('hex')}.png`;
}

function buildImportRow({ options, answer, ...fields }) {
  return {
    ...fields,
    ...Object.fromEntries(options.map((option, index) => [optionColumns[index], option])),
    answer: answer.join(fields.type === 'fill' ? '; ' : ''),
  };
}
