import { sumMarks } from '@ashore/common/sumMarks.js';

const defaultDurationMin = 180;

/** The content of a new paper: the sections of `blueprint` with no questions, or no sections. */
export function createPaperContent({ title, subject, blueprint, language }) {
  return {
    title,
    subject: subject.code,
    variant: blueprint?.variant,
    durationMin: blueprint?.durationMin ?? defaultDurationMin,
    fullMarks: subject.fullMarks,
    sections: (blueprint?.sections ?? []).map((section) => ({
      name: section.name[language],
      type: section.type,
      points: section.points,
      expectedCount: section.questionCount,
      expectedPoints: section.totalPoints,
      questions: [],
    })),
  };
}

/** A cleared number input holds null, and the API expects an absent field. */
export function removeNulls(values) {
  return JSON.parse(JSON.stringify(values, (_key, value) => value ?? undefined));
}

export function listQuestionIds(sections) {
  return sections.flatMap(({ questions }) => questions).map(({ id }) => id);
}

/** Returns those of `withheldQuestions` that are in `sections`, in order, each with its `number`. */
export function findWithheldQuestions(sections, withheldQuestions) {
  return listQuestionIds(sections).flatMap((id, index) => {
    const match = withheldQuestions.find(({ questionId }) => questionId === id);
    return match ? [{ ...match, number: index + 1 }] : [];
  });
}

export function sumSectionPoints({ points, questions }) {
  return sumMarks(questions.map((question) => question.points ?? points ?? 0));
}

/** Converts the `fields` of a `mock_paper_incomplete` error to the problems that they stand for. */
export function parseProblemFields(fields) {
  return Object.entries(fields).map(([path, code]) => {
    const [list, index] = path.split('.');
    if (list === 'questions') return { code, questionNumber: Number(index) + 1 };
    return list === 'sections' ? { code, sectionNumber: Number(index) + 1 } : { code };
  });
}
