import { countDays, getDateInZone, shiftDate } from '@ashore/app/src/domain/calendarDate';
import { getISODay, parseISO } from 'date-fns';

import { fixedUser } from './fixtures';
import { HttpError } from './HttpError';

const dailyTasks = [
  { subject: 'politics', kind: 'study', refId: 'dialectics', minutes: 45 },
  { subject: 'maths', kind: 'drill', refId: 'limits', minutes: 60 },
  { subject: 'maths', kind: 'review', minutes: 15 },
];

/** A profile whose exam is 20 days away, with `fields` replaced. */
export function buildProfile(fields = {}) {
  const timeZone = 'Asia/Shanghai';
  return {
    targetTier: 'top',
    track: 'academic',
    specialSubject: 'cs-408',
    levels: { politics: 2, english: 4, maths: 2, 'cs-408': 3 },
    variants: { english: 'english-1', maths: 'maths-1' },
    examDate: shiftDate(getDateInZone(new Date(), timeZone), 20),
    hoursPerDay: 2,
    timeZone,
    ...fields,
  };
}

function buildWeeks(startDate, dayCount) {
  const weeks = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const date = shiftDate(startDate, dayIndex);
    const monday = shiftDate(date, 1 - getISODay(parseISO(date)));
    if (weeks.at(-1)?.startDate !== monday) {
      weeks.push({ startDate: monday, phase: 'foundation', tasks: [] });
    }
    const tasks = dailyTasks.map((task) => ({ ...task, id: `${date}-${task.kind}`, date }));
    weeks.at(-1).tasks.push(...tasks);
  }
  return weeks;
}

/** A single-phase plan from today, with the same tasks every day. The real rules are in Go. */
export function buildPlan(
  { examDate, timeZone, levels },
  today = getDateInZone(new Date(), timeZone),
) {
  const dayCount = countDays(today, examDate);
  return {
    id: 'plan-1',
    userId: fixedUser.id,
    generatedAt: new Date().toISOString(),
    examDate,
    phases: [{ name: 'foundation', startDate: today, dayCount }],
    shares: [
      { subject: 'politics', level: levels.politics, fullMarks: 100, minutes: 45, percent: 38 },
      { subject: 'maths', level: levels.maths, fullMarks: 150, minutes: 75, percent: 62 },
    ],
    weakChapterIds: [],
    weeks: buildWeeks(today, dayCount),
  };
}

function getProfile({ state }) {
  if (!state.profile) throw new HttpError(404, 'profile_not_found');
  return state.profile;
}

function getPlan({ state }) {
  if (!state.profile || !state.plan) throw new HttpError(404, 'plan_not_found');
  const addDone = (task) => ({ ...task, done: state.planTicks[task.id]?.done ?? false });
  const weeks = state.plan.weeks.map((week) => ({ ...week, tasks: week.tasks.map(addDone) }));
  return { ...state.plan, weeks };
}

/** The fixed user has finished onboarding; pass `profile: null` for a new student. */
export const planRoutes = {
  createState() {
    const profile = buildProfile();
    return { profile, plan: buildPlan(profile), planTicks: {} };
  },
  handlers: {
    'GET /me/profile': getProfile,
    'PUT /me/profile': ({ state, body }) => {
      state.profile = body;
      return body;
    },
    'GET /plans/current': getPlan,
    'POST /plans': ({ state }) => {
      state.plan = buildPlan(getProfile({ state }));
      return getPlan({ state });
    },
    'PUT /plans/current/weak-chapters': ({ state, body }) => {
      state.plan.weakChapterIds = body.chapterIds;
      return getPlan({ state });
    },
    'PUT /plan-tasks/:id': ({ state, params, body }) => {
      state.planTicks[params.id] = body;
    },
  },
};
