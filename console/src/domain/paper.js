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
