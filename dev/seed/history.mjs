import { randomUUID } from 'node:crypto';
import { randomLcg } from 'd3-random';
import { addMinutes, format, setHours, startOfDay, subDays } from 'date-fns';
import { demoSubjects } from '../content/questions.mjs';
import { queryDatabase } from '../stack/database.mjs';
import { buildResponse } from '../stack/papers.mjs';
import { completeOnboarding } from '../stack/profile.mjs';
import { listQuestions } from '../stack/questions.mjs';

const historyDayCount = 42;
const restDaysAgo = [13, 20, 21, 33];
const attemptsPerDay = 8;
const tickProbability = 0.85;
const accuracyBySubject = { politics: 0.72, english: 0.86, maths: 0.62, 'cs-408': 0.76 };

/** The API only makes plans that start today, so the stored dates are moved back. */
async function backdatePlan(settings, userId) {
  const shiftStartDates = (column) => `(
    SELECT jsonb_agg(jsonb_set(item, '{startDate}', to_jsonb(
      to_char((item->>'startDate')::date - $2::int, 'YYYY-MM-DD"T00:00:00Z"'))) ORDER BY position)
    FROM jsonb_array_elements(${column}) WITH ORDINALITY AS items (item, position))`;
  await queryDatabase(
    settings.DATABASE_URL,
    `WITH profile AS (UPDATE profiles SET exam_date = exam_date - $2::int WHERE user_id = $1)
     UPDATE plans SET exam_date = exam_date - $2::int,
       generated_at = generated_at - make_interval(days => $2::int),
       phases = ${shiftStartDates('phases')}, day_runs = ${shiftStartDates('day_runs')}
     WHERE user_id = $1`,
    [userId, historyDayCount],
  );
}

function buildAttempts(questions, startTime, random) {
  return Array.from({ length: attemptsPerDay }, (_, index) => {
    const question = questions[Math.floor(random() * questions.length)];
    return {
      id: randomUUID(),
      questionId: question.id,
      questionVersion: question.version,
      context: 'practice',
      isRedo: false,
      response: buildResponse(question, random() < accuracyBySubject[question.subject]),
      at: addMinutes(startTime, index * 2).toISOString(),
    };
  });
}

async function masterOldestMistakes(api, itemCount) {
  const { items } = (await api.get('/wrong-items')).data;
  for (const { questionId, lastWrongAt } of items.slice(-itemCount)) {
    const mark = { id: randomUUID(), mastered: true, at: addMinutes(lastWrongAt, 60) };
    await api.put(`/wrong-items/${questionId}/mastered`, mark);
  }
}

/** Gives the returning student a plan that began six weeks ago, with ticks and attempts. */
export async function seedHistory({ settings, accounts }) {
  const { api, user } = accounts.returningStudent;
  const random = randomLcg(1);
  await completeOnboarding(api);
  await backdatePlan(settings, user.id);

  const tasks = (await api.get('/plans/current')).data.weeks.flatMap((week) => week.tasks);
  const banks = await Promise.all(demoSubjects.map((code) => listQuestions(api, code)));
  const choiceQuestions = banks.flat().filter((question) => question.options.length > 0);

  for (let daysAgo = historyDayCount; daysAgo > 0; daysAgo -= 1) {
    if (restDaysAgo.includes(daysAgo)) continue;
    const at = setHours(startOfDay(subDays(new Date(), daysAgo)), 20);
    await api.post('/attempts', { attempts: buildAttempts(choiceQuestions, at, random) });
    const date = format(at, 'yyyy-MM-dd');
    const doneTasks = tasks.filter((task) => task.date === date && random() < tickProbability);
    await Promise.all(doneTasks.map(({ id }) => api.put(`/plan-tasks/${id}`, { done: true, at })));
  }
  await masterOldestMistakes(api, 20);
}
