import { queryDatabase } from './database.mjs';
import { createStudents } from './students.mjs';

/** Stores `ownerCount` signed-in students who own a course, and returns their bearer tokens. */
export async function createOwners(settings, courseId, ownerCount) {
  const students = await createStudents(settings, ownerCount);
  await queryDatabase(
    settings.DATABASE_URL,
    `INSERT INTO entitlements (user_id, course_id, source, granted_at, active)
     SELECT unnest($2::uuid[]), $1, 'staff', now(), true`,
    [courseId, students.map(({ id }) => id)],
  );
  return students.map(({ token }) => token);
}
