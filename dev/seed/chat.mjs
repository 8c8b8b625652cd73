import { readFile } from 'node:fs/promises';
import { parse as parseYaml } from 'yaml';
import { queryDatabase } from '../stack/database.mjs';

/** The demo videos last a minute, and the messages are spread over it. */
const messageIntervalSeconds = 8;

const readDemoChat = async () =>
  parseYaml(await readFile(new URL('../content/chat.yaml', import.meta.url), 'utf8'));

const getClassmateEmail = (index) => `classmate${index}@ashore.test`;

// The API dates a message when it arrives, so past messages are written to the database. A session
// that already has a counter keeps its chat.
const insertMessagesSql = `
  WITH counters AS (
    INSERT INTO chat_counters SELECT unnest($1::uuid[]), jsonb_array_length($2)
    ON CONFLICT DO NOTHING RETURNING session_id
  )
  INSERT INTO chat_messages (id, session_id, user_id, is_teacher, text, is_question, sent_at,
    answered_at, reply, deleted, sequence, change_sequence)
  SELECT gen_random_uuid(), sessions.id, coalesce(users.id, teachers.user_id), users.id IS NULL, text,
    question IS NOT NULL, sent_at, CASE WHEN question = 'answered' THEN sent_at END, reply, false,
    sequence, sequence
  FROM counters
  JOIN sessions ON sessions.id = session_id
  JOIN course_teachers teachers ON teachers.course_id = sessions.course_id AND position = 0
  CROSS JOIN jsonb_to_recordset($2) AS messages (sequence int, email text, text text, question text, reply text)
  CROSS JOIN LATERAL (
    SELECT least(started_at + sequence * $3::int * interval '1 second', now()) AS sent_at
  ) AS timing
  LEFT JOIN users ON users.email = messages.email`;

/** Gives sessions of one subject, which have started, that subject's model-written chat. */
export async function addDemoChat(settings, sessionIds, { subject, language }) {
  const { subjects } = await readDemoChat();
  const messages = subjects[subject].map(({ from, text, question, reply }, index) => ({
    sequence: index + 1,
    email: from === 'teacher' ? null : getClassmateEmail(from),
    text: text[language],
    question,
    reply: reply?.[language],
  }));
  const parameters = [sessionIds, JSON.stringify(messages), messageIntervalSeconds];
  await queryDatabase(settings.DATABASE_URL, insertMessagesSql, parameters);
}

/** Adds classmates, who cannot sign in, and their chat to the demo replays. */
export async function seedChat({ settings, language, accounts }) {
  const { classmates, subjects } = await readDemoChat();
  await queryDatabase(
    settings.DATABASE_URL,
    `INSERT INTO users (email, password_hash, display_name, role, created_at)
     SELECT unnest($1::text[]), '', unnest($2::text[]), 'student', now()`,
    [
      classmates.map((_, index) => getClassmateEmail(index)),
      classmates.map((name) => name[language]),
    ],
  );
  const { items } = (await accounts.admin.api.get('/me/sessions')).data;
  for (const subject of Object.keys(subjects)) {
    const sessions = items.filter((session) => session.subject === subject && session.startedAt);
    await addDemoChat(
      settings,
      sessions.map(({ id }) => id),
      { subject, language },
    );
  }
}
