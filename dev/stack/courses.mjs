import { format } from 'date-fns';

/** Creates and publishes a course as an admin. `fields` is a CourseInput. Returns the course. */
export async function publishCourse(adminApi, fields) {
  const input = { description: '', subject: 'maths', priceLabel: '', teacherIds: [], ...fields };
  const { course } = (await adminApi.post('/staff/courses', input)).data;
  await adminApi.put(`/staff/courses/${course.id}/publication`);
  return course;
}

/** Adds one session per title, weekly from `firstStart`, a Date. Returns the sessions. */
export async function addSessions(staffApi, courseId, { titles, firstStart, durationMin = 90 }) {
  const { data } = await staffApi.post(`/staff/courses/${courseId}/sessions`, {
    titles,
    firstDate: format(firstStart, 'yyyy-MM-dd'),
    time: format(firstStart, 'HH:mm'),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    durationMin,
  });
  return data.items;
}

export async function uploadMaterial(staffApi, courseId, { fileName, content, sessionId }) {
  const form = new FormData();
  form.append('file', new Blob([content]), fileName);
  await staffApi.post(`/staff/courses/${courseId}/materials`, form, { params: { sessionId } });
}
