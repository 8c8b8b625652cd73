/** Publishes `contents` as a course's questions and sets them on `session`. Returns the StaffHomeworkDetail. */
export async function setHomework(staffApi, session, { title, dueAt, contents }) {
  const questionIds = [];
  for (const content of contents) {
    const body = { options: [], acceptedAnswers: [], explanation: '', ...content };
    const { data } = await staffApi.post(`/staff/courses/${session.courseId}/questions`, body);
    questionIds.push(data.id);
  }
  const input = { sessionId: session.id, title, dueAt, questionIds };
  return (await staffApi.post('/staff/homework', input)).data;
}
