import { readFile } from 'node:fs/promises';
import { addDays, setHours, startOfToday, subDays } from 'date-fns';
import { parse as parseYaml } from 'yaml';
import { queryDatabase } from '../stack/database.mjs';
import { setHomework } from '../stack/homework.mjs';

const productId = 'ashore.course.calculus';
const chapterName = 'Functions, limits and continuity';
const dueHour = 22;
const sourceLabels = { en: 'Model-written demo', zh: '模型编写的示例' };

/** Text is a string, or `{en, zh}` where the languages differ. */
const localize = (text, language) => text?.[language] ?? text;

function toContent({ type, stem, options, answer, explanation = '' }, language) {
  return {
    type,
    stem: localize(stem, language),
    options: options ?? [],
    answer: answer.map((key) => localize(key, language)),
    explanation,
    points: type === 'written' ? 10 : 5,
    sourcePaper: sourceLabels[language],
  };
}

/** The API dates a submission by the server's clock, so an earlier date is set in the database. */
async function backdateSubmission(settings, homework, submittedAt) {
  await queryDatabase(
    settings.DATABASE_URL,
    'UPDATE homework_submissions SET submitted_at = $1, is_late = $2 WHERE homework_id = $3',
    [submittedAt, submittedAt > new Date(homework.dueAt), homework.id],
  );
}

async function seedOneHomework(demo, session, chapterId, { settings, language, accounts }) {
  const { teacher, returningStudent: student } = accounts;
  const { homework, questions } = await setHomework(teacher.api, session, {
    title: demo.title[language],
    dueAt: setHours(addDays(startOfToday(), demo.dueInDays), dueHour),
    contents: demo.questions.map((question) => ({ ...toContent(question, language), chapterId })),
  });
  const path = `/homework/${homework.id}`;
  const answers = demo.questions.map((question, index) => ({
    ...question,
    id: questions[index].id,
  }));
  for (const { id, response } of answers.filter((answer) => answer.response)) {
    await student.api.put(`${path}/answers/${id}`, { response, at: new Date() });
  }
  if (demo.submittedDaysAgo === undefined) return;

  await student.api.post(`${path}/submission`, { answers: [] });
  await backdateSubmission(settings, homework, subDays(new Date(), demo.submittedDaysAgo));
  for (const { id, mark } of answers.filter((answer) => answer.mark)) {
    const body = { points: mark.points, comment: mark.comment[language] };
    await teacher.api.put(`/staff${path}/submissions/${student.user.id}/marks/${id}`, body);
  }
}

/** Gives the returning student homework that is marked, late, overdue, a draft and not started. */
export async function seedHomework(context) {
  const { api } = context.accounts.returningStudent;
  const course = (await api.get('/courses')).data.items.find(
    (item) => item.productId === productId,
  );
  const { sessions } = (await api.get(`/courses/${course.id}`)).data;
  const subjects = (await api.get('/subjects')).data.items;
  const chapter = subjects
    .flatMap(({ chapters }) => chapters)
    .find(({ name }) => name.en === chapterName);
  const text = await readFile(new URL('../content/homework.yaml', import.meta.url), 'utf8');
  for (const demo of parseYaml(text)) {
    await seedOneHomework(demo, sessions[demo.sessionIndex], chapter.id, context);
  }
}
