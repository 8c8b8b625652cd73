import { buildQuestionCsv, demoSubjects } from '../content/questions.mjs';
import { importQuestions } from '../stack/questions.mjs';

export async function seedQuestions({ settings, language }) {
  for (const subjectCode of demoSubjects) {
    await importQuestions(settings, subjectCode, await buildQuestionCsv(subjectCode, language));
  }
}
