import { addHours, isFuture } from 'date-fns';

import { HttpError } from './HttpError';

/** A paid maths course that the user does not own, with `fields` replaced. */
export function buildCourse(fields = {}) {
  return {
    id: 'calculus',
    title: 'Calculus from the ground up',
    description: 'Limits, derivatives and integrals.',
    category: 'public',
    subject: 'maths',
    productId: 'course.calculus',
    priceLabel: '¥199',
    published: true,
    teachers: [{ id: 'teacher-1', displayName: 'Ms Zhou' }],
    isOwned: false,
    isTeaching: false,
    ...fields,
  };
}

/** A scheduled session of `buildCourse()` that starts in an hour, with `fields` replaced. */
export function buildSession(fields = {}) {
  return {
    id: 'session-1',
    courseId: 'calculus',
    title: 'Limits and continuity',
    startAt: addHours(new Date(), 1).toISOString(),
    durationMin: 90,
    state: 'scheduled',
    isCompleted: false,
    ...fields,
  };
}

/** A PDF of `buildCourse()`, with `fields` replaced. */
export function buildMaterial(fields = {}) {
  return {
    id: 'material-1',
    courseId: 'calculus',
    title: 'Formula sheet',
    extension: 'pdf',
    contentType: 'application/pdf',
    byteCount: 2_400_000,
    createdAt: '2026-06-01T02:00:00Z',
    ...fields,
  };
}

function findById(rows, id, notFoundCode) {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new HttpError(404, notFoundCode);
  return row;
}

const findCourse = (state, courseId) => findById(state.courses, courseId, 'course_not_found');
const hasAccess = (course) => course.isOwned || course.isTeaching;

/** Refuses as the server does unless the user owns or teaches the course. */
export function assertCourseAccess(state, courseId) {
  if (!hasAccess(findCourse(state, courseId))) throw new HttpError(403, 'course_not_owned');
}

function listSessions(state, isIncluded) {
  return state.sessions
    .filter(isIncluded)
    .map((session) => {
      const { title, subject } = findCourse(state, session.courseId);
      return { ...session, courseTitle: title, subject };
    })
    .sort((first, second) => first.startAt.localeCompare(second.startAt));
}

function summarizeCourse(state, course) {
  const sessions = listSessions(
    state,
    (session) => session.courseId === course.id && session.state !== 'cancelled',
  );
  const listInState = (sessionState) => sessions.filter((row) => row.state === sessionState);
  return {
    ...course,
    isLive: listInState('live').length > 0,
    sessionCount: sessions.length,
    replayCount: listInState('replay_ready').length,
    completedCount: sessions.filter((session) => session.isCompleted).length,
    totalMinutes: sessions.reduce((total, session) => total + session.durationMin, 0),
    firstStartAt: sessions[0]?.startAt,
    nextStartAt: listInState('scheduled').find((session) => isFuture(session.startAt))?.startAt,
  };
}

/** There are no courses until a test passes `courses`, `sessions` and `materials`. */
export const courseRoutes = {
  createState: () => ({ courses: [], sessions: [], materials: [] }),
  handlers: {
    'GET /courses': ({ state }) => ({
      items: state.courses.map((course) => summarizeCourse(state, course)),
    }),
    'GET /courses/:id': ({ state, params }) => ({
      course: summarizeCourse(state, findCourse(state, params.id)),
      sessions: listSessions(state, (session) => session.courseId === params.id),
      materials: state.materials.filter((material) => material.courseId === params.id),
    }),
    'POST /courses/:id/join': ({ state, params }) => {
      const course = findCourse(state, params.id);
      if (course.productId) throw new HttpError(403, 'course_not_free');
      course.isOwned = true;
    },
    'GET /me/sessions': ({ state }) => ({
      items: listSessions(state, (session) => hasAccess(findCourse(state, session.courseId))),
    }),
    'GET /sessions/:id': ({ state, params }) =>
      findById(listSessions(state, Boolean), params.id, 'session_not_found'),
    'PUT /sessions/:id/position': ({ state, params, body }) => {
      const session = findById(state.sessions, params.id, 'session_not_found');
      assertCourseAccess(state, session.courseId);
      session.position = body;
    },
    'POST /materials/:id/link': ({ state, params }) => {
      const material = findById(state.materials, params.id, 'material_not_found');
      assertCourseAccess(state, material.courseId);
      return {
        url: `/media/${material.id}/material.${material.extension}`,
        expiresAt: addHours(new Date(), 1).toISOString(),
      };
    },
  },
};
