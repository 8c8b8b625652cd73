import { createHmac } from 'node:crypto';
import { queryDatabase } from './database.mjs';

const encodeJson = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

function signToken(secretKey, claims) {
  const content = `${encodeJson({ alg: 'HS256' })}.${encodeJson({ ...claims, aud: 'ashore-session' })}`;
  return `${content}.${createHmac('sha256', secretKey).update(content).digest('base64url')}`;
}

/**
 * Stores `studentCount` signed-in students, and returns the `id` and bearer `token` of each.
 * Signing each in through the API would spend minutes on bcrypt. An id derives from the user's
 * 1-based number, so that a pgbench script can compute it.
 */
export async function createStudents(settings, studentCount) {
  const rows = await queryDatabase(
    settings.DATABASE_URL,
    `WITH student AS (
       INSERT INTO users (id, email, password_hash, display_name, role)
       SELECT md5('student' || number)::uuid, gen_random_uuid() || '@example.com', '',
         'Student ' || number, 'student'
       FROM (SELECT count(*) + generate_series(1, $1) AS number FROM users) AS numbers
       RETURNING id, auth_subject
     ), session AS (
       INSERT INTO auth_sessions (id, user_id, expires_at)
       SELECT gen_random_uuid(), id, now() + interval '1 day' FROM student RETURNING *
     )
     SELECT student.id, session.id AS jti, auth_subject AS sub,
       extract(epoch FROM expires_at)::float AS exp
     FROM session JOIN student ON student.id = session.user_id`,
    [studentCount],
  );
  return rows.map(({ id, ...claims }) => ({ id, token: signToken(settings.SECRET_KEY, claims) }));
}
