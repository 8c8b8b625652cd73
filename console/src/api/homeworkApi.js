import { toRequestContent } from '../domain/question';
import { localTimeZone } from '../domain/timeZone';
import { downloadWorkbook } from './downloadWorkbook';

/** @typedef {import('@ashore/common/apiTypes').components['schemas']} Schemas */

const getHomeworkPath = (homeworkId) => `/staff/homework/${encodeURIComponent(homeworkId)}`;
const getSubmissionPath = (homeworkId, userId) =>
  `${getHomeworkPath(homeworkId)}/submissions/${encodeURIComponent(userId)}`;

/** @returns {Promise<Schemas['StaffHomework'][]>} */
export async function fetchCourseHomework(client, courseId) {
  const { data } = await client.get(`/staff/courses/${courseId}/homework`);
  return data.items;
}

/** @returns {Promise<Schemas['StaffHomeworkDetail']>} */
export async function fetchHomework(client, homeworkId) {
  const { data } = await client.get(getHomeworkPath(homeworkId));
  return data;
}

export async function createHomework(client, input) {
  await client.post('/staff/homework', input);
}

export async function updateHomework(client, homeworkId, { title, dueAt }) {
  await client.put(getHomeworkPath(homeworkId), { title, dueAt });
}

export async function deleteHomework(client, homeworkId) {
  await client.delete(getHomeworkPath(homeworkId));
}

/** @returns {Promise<Schemas['HomeworkStudentPage']>} */
export async function fetchStudents(client, { homeworkId, ...params }) {
  const { data } = await client.get(`${getHomeworkPath(homeworkId)}/submissions`, { params });
  return data;
}

/** @returns {Promise<Schemas['HomeworkSubmission']>} */
export async function fetchSubmission(client, homeworkId, userId) {
  const { data } = await client.get(getSubmissionPath(homeworkId, userId));
  return data;
}

export async function markAnswer(client, { homeworkId, userId, questionId }, mark) {
  await client.put(`${getSubmissionPath(homeworkId, userId)}/marks/${questionId}`, mark);
}

export function downloadScores(client, { homeworkId }, fileName) {
  const params = { timeZone: localTimeZone };
  return downloadWorkbook(client, `${getHomeworkPath(homeworkId)}/export`, params, fileName);
}

/** @returns {Promise<Schemas['WithheldQuestion'][]>} */
export async function fetchWithheldQuestions(client, subject) {
  const { data } = await client.get('/staff/withheld-questions', { params: { subject } });
  return data.items;
}

/** @returns {Promise<Schemas['CourseQuestionPage']>} */
export async function fetchCourseQuestions(client, { courseId, ...params }) {
  const { data } = await client.get(`/staff/courses/${courseId}/questions`, { params });
  return data;
}

/** @returns {Promise<Schemas['CourseQuestion']>} Without `questionId` the question is new. */
export async function publishCourseQuestion(client, courseId, { questionId, content }) {
  const path = `/staff/courses/${encodeURIComponent(courseId)}/questions`;
  const body = toRequestContent(content);
  const { data } = await (questionId
    ? client.put(`${path}/${questionId}`, body)
    : client.post(path, body));
  return data;
}
