import { completeOnboarding } from '@ashore/dev/stack/profile.mjs';

const studentNames = { en: 'Chen', zh: '小陈' };

/** Runs in the page: creates the preview's IndexedDB store with `entries` before the app opens it. */
function createBrowserStore(entries) {
  const request = indexedDB.open('keyval-store');
  request.onupgradeneeded = () => {
    const store = request.result.createObjectStore('keyval');
    for (const [key, value] of Object.entries(entries)) store.put(value, key);
  };
}

/** Opens the app with the stored session of an account, and nothing cached. */
export async function launchApp(page, { token, user }) {
  await page.addInitScript(createBrowserStore, {
    'secure/sessionToken': token,
    'device/sessionUser': JSON.stringify(user),
  });
  await page.goto('/');
  await page.locator('#root [role]').first().waitFor();
}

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
