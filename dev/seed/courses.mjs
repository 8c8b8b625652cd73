import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addDays, addMinutes, parse as parseTime, roundToNearestMinutes } from 'date-fns';
import { parse as parseYaml } from 'yaml';
import { createAccount } from '../stack/accounts.mjs';
import { addSessions, publishCourse, uploadMaterial } from '../stack/courses.mjs';
import { queryDatabase } from '../stack/database.mjs';

/** The teachers who have no test login. A course that names none is the test teacher's. */
const guestTeacherNames = {
  han: { en: 'Mr Han', zh: '韩老师' },
  wu: { en: 'Dr Wu', zh: '吴老师' },
  gao: { en: 'Ms Gao', zh: '高老师' },
};

const readContent = (name) => readFile(new URL(`../content/${name}`, import.meta.url));

async function createGuestTeachers(settings, language) {
  const entries = Object.entries(guestTeacherNames).map(async ([key, names]) => {
    const login = { email: `${key}@ashore.test`, name: names[language], password: randomUUID() };
    return [key, await createAccount(settings, { ...login, role: 'teacher' })];
  });
  return Object.fromEntries(await Promise.all(entries));
}

function getFirstStart({ firstDay, time }) {
  const now = new Date();
  const startToday = time
    ? parseTime(time, 'HH:mm', now)
    : roundToNearestMinutes(addMinutes(now, 45), { nearestTo: 15 });
  return addDays(startToday, firstDay);
}

async function seedCourse(demoCourse, teacher, { language, accounts }) {
  const { api } = accounts.admin;
  const { productId, priceLabel = '', subject, durationMin, cancelledIndex } = demoCourse;
  const course = await publishCourse(api, {
    title: demoCourse.title[language],
    description: demoCourse.description[language],
    subject,
    productId,
    priceLabel,
    teacherIds: [teacher.user.id],
  });
  const sessions = await addSessions(teacher.api, course.id, {
    titles: demoCourse.sessions.map((title) => title[language]),
    firstStart: getFirstStart(demoCourse),
    durationMin,
  });
  if (cancelledIndex !== undefined) {
    await teacher.api.put(`/staff/sessions/${sessions[cancelledIndex].id}/cancellation`);
  }
  for (const { file, title, sessionIndex } of demoCourse.handouts) {
    await uploadMaterial(teacher.api, course.id, {
      fileName: `${title[language]}.pdf`,
      content: await readContent(`handouts/${file}.${language}.pdf`),
      sessionId: sessions[sessionIndex]?.id,
    });
  }
  if (demoCourse.watchedCount !== undefined) {
    const student = accounts.returningStudent;
    await api.post(`/staff/courses/${course.id}/roster`, { email: student.email });
    for (const { id, startAt } of sessions.slice(0, demoCourse.watchedCount)) {
      const position = { seconds: durationMin * 60, at: addMinutes(startAt, durationMin) };
      await student.api.put(`/sessions/${id}/position`, position);
    }
  }
}

/** The API ends only a class that has been live, so past sessions are updated in the database. */
async function endPastSessions(settings) {
  await queryDatabase(
    settings.DATABASE_URL,
    `UPDATE sessions
     SET state = 'ended', started_at = start_at, ended_at = start_at + make_interval(mins => duration_min)
     WHERE state = 'scheduled' AND start_at < now()`,
  );
}

/** Publishes the demo courses. The returning student owns two of them. */
export async function seedCourses(context) {
  const { settings, language, accounts } = context;
  const guestTeachers = await createGuestTeachers(settings, language);
  for (const demoCourse of parseYaml(String(await readContent('courses.yaml')))) {
    await seedCourse(demoCourse, guestTeachers[demoCourse.teacher] ?? accounts.teacher, context);
  }
  await endPastSessions(settings);
}
