import { completeOnboarding } from '@ashore/dev/stack/profile.mjs';
import { launchApp } from '../support/launchApp.js';

const studentNames = { en: 'Chen', zh: '小陈' };

export function launchAs(loginKey) {
  return async ({ page, getDemoAccount }) => launchApp(page, await getDemoAccount(loginKey));
}

/** The demo student with six weeks of history. Visits share her, so they change none of her data. */
export const launchWithHistory = launchAs('returningStudent');

/** Creates a student who has a plan and nothing else. */
export async function createStudent({ createUser, language }, profileOverrides) {
  const student = await createUser({ name: studentNames[language] });
  await completeOnboarding(student.api, profileOverrides);
  return student;
}

export async function launchWithoutHistory(session) {
  await launchApp(session.page, await createStudent(session));
}
