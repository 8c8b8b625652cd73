import { demoPapers } from '../content/papers.mjs';
import { queryDatabase } from '../stack/database.mjs';
import { buildResponse, publishPaper } from '../stack/papers.mjs';
import { listQuestions } from '../stack/questions.mjs';
import { selectQuestions } from './selectQuestions.mjs';

const pastSittings = [
  { paperIndex: 0, daysAgo: 19, wrongInterval: 3, writtenShare: 0.5 },
  { paperIndex: 1, daysAgo: 6, wrongInterval: 4, writtenShare: 0.75 },
];

async function buildContent(api, { title, sections, ...paper }, paperIndex, language) {
  const bank = await listQuestions(api, paper.subject);
  return {
    ...paper,
    title: title[language],
    fullMarks: sections.flatMap(({ points }) => points).reduce((sum, points) => sum + points),
    sections: sections.map((section) => {
      const commonPoints = section.points.at(-1);
      return {
        name: section.name[language],
        type: section.type,
        points: commonPoints,
        questions: selectQuestions(bank, section, paperIndex).map(({ id }, index) => ({
          id,
          points: section.points[index] === commonPoints ? undefined : section.points[index],
        })),
      };
    }),
  };
}

/** The API only starts an exam now, so the result is moved back and then delivered late. */
async function sitPaper(settings, api, paperId, { daysAgo, wrongInterval, writtenShare }) {
  const { id, questions } = (await api.post(`/mock-papers/${paperId}/results`)).data;
  const [{ finishedAt }] = await queryDatabase(
    settings.DATABASE_URL,
    `UPDATE mock_results
     SET started_at = started_at - $2::interval, deadline_at = deadline_at - $2::interval
     WHERE id = $1 RETURNING deadline_at - interval '19 minutes' AS "finishedAt"`,
    [id, `${daysAgo} days`],
  );
  const answers = questions
    .filter(({ type }) => type !== 'written')
    .map((question, index) => ({
      questionId: question.id,
      response: buildResponse(question, (index + 1) % wrongInterval !== 0),
      answeredAt: finishedAt,
    }));
  await api.put(`/mock-results/${id}/submission`, { answers, submittedAt: finishedAt });
  for (const question of questions.filter(({ type }) => type === 'written')) {
    const points = Math.round(question.points * writtenShare);
    const mark = { questionId: question.id, points, markedAt: finishedAt };
    await api.post(`/mock-results/${id}/self-marks`, mark);
  }
}

/** Publishes the demo papers, and gives the returning student two past Maths results. */
export async function seedPapers({ settings, language, accounts }) {
  const { editor, returningStudent } = accounts;
  const paperIds = [];
  for (const [paperIndex, paper] of demoPapers.entries()) {
    const content = await buildContent(editor.api, paper, paperIndex, language);
    paperIds.push(await publishPaper(editor.api, content));
  }
  for (const sitting of pastSittings) {
    await sitPaper(settings, returningStudent.api, paperIds[sitting.paperIndex], sitting);
  }
}
