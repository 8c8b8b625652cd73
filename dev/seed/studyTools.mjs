import { randomUUID } from 'node:crypto';
import { randomLcg } from 'd3-random';
import { demoSubjects } from '../content/questions.mjs';
import { queryDatabase } from '../stack/database.mjs';
import { listQuestions } from '../stack/questions.mjs';

const peerCount = 24;
const peerName = { en: 'Demo student ', zh: '演示学员 ' };
const noteText = {
  en: 'Rule out the two clearly wrong options first, then test the rest.',
  zh: '先排除两个明显错误的选项，再逐个验证。',
};
const reportComment = {
  en: 'The explanation skips a step. Could you add it?',
  zh: '解析跳了一步，能补充一下吗？',
};

const insertAttemptsSql = `
  WITH peers AS (
    INSERT INTO users (email, password_hash, display_name, role, created_at)
    SELECT 'peer' || number || '@ashore.test', '', $1::text || number, 'student', now() - interval '30 days'
    FROM generate_series(1, $2::int) AS number RETURNING id, email
  )
  INSERT INTO attempts (user_id, id, question_id, question_version, context, is_redo, response, correct, at)
  SELECT peers.id, gen_random_uuid(), "questionId", 1, 'practice', false, jsonb_build_array(letter),
    correct, now() - make_interval(days => "daysAgo")
  FROM jsonb_to_recordset($3) AS answers (peer int, "questionId" uuid, letter text, correct bool, "daysAgo" int)
  JOIN peers ON email = 'peer' || peer || '@ashore.test'`;

function buildPeerAnswers(question, random) {
  const letters = [...'ABCDEFGH'].slice(0, question.options.length);
  const [key] = question.answer;
  const wrongLetters = letters.filter((letter) => letter !== key);
  const accuracy = 0.35 + 0.55 * random();
  return Array.from({ length: peerCount }, (_, index) => {
    const correct = random() < accuracy;
    const letter = correct ? key : wrongLetters[Math.floor(random() ** 2 * wrongLetters.length)];
    const daysAgo = Math.ceil(30 * random());
    return { peer: index + 1, questionId: question.id, letter, correct, daysAgo };
  });
}

/** Adds simulated students' answers, and the returning student's favourites, note and report. */
export async function seedStudyTools({ settings, language, accounts }) {
  const { api } = accounts.returningStudent;
  const banks = await Promise.all(demoSubjects.map((code) => listQuestions(api, code)));
  const questions = banks.flat().filter((question) => question.type === 'single');
  const random = randomLcg(2);
  const answers = questions.flatMap((question) => buildPeerAnswers(question, random));
  const parameters = [peerName[language], peerCount, JSON.stringify(answers)];
  await queryDatabase(settings.DATABASE_URL, insertAttemptsSql, parameters);

  const favourites = questions.filter((question) => question.subject === 'maths').slice(0, 3);
  for (const { id } of favourites) {
    await api.patch(`/me/notes/${id}`, { isFavourite: true, at: new Date() });
  }
  const [{ id: questionId, version: questionVersion }] = favourites;
  await api.patch(`/me/notes/${questionId}`, { text: noteText[language], at: new Date() });
  await api.post('/question-reports', {
    id: randomUUID(),
    questionId,
    questionVersion,
    reason: 'explanation',
    comment: reportComment[language],
  });
}
