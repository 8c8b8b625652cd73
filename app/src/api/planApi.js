/** @typedef {import('@ashore/common/apiTypes').components['schemas']['Profile']} Profile */
/** @typedef {import('@ashore/common/apiTypes').components['schemas']['Plan']} Plan */

async function fetchOrNull(client, path, notFoundCode) {
  try {
    return (await client.get(path)).data;
  } catch (error) {
    if (error.code === notFoundCode) return null;
    throw error;
  }
}

/** @returns {Promise<Profile | null>} Null before onboarding. */
export function fetchProfile(client) {
  return fetchOrNull(client, '/me/profile', 'profile_not_found');
}

/** @returns {Promise<Profile>} */
export async function saveProfile(client, profile) {
  const { data } = await client.put('/me/profile', profile);
  return data;
}

/** @returns {Promise<Plan | null>} Null until a plan is generated. */
export function fetchCurrentPlan(client) {
  return fetchOrNull(client, '/plans/current', 'plan_not_found');
}

/** @returns {Promise<Plan>} */
export async function createPlan(client) {
  const { data } = await client.post('/plans');
  return data;
}

/** @returns {Promise<Plan>} */
export async function setWeakChapters(client, chapterIds) {
  const { data } = await client.put('/plans/current/weak-chapters', { chapterIds });
  return data;
}

export async function setPlanTaskDone(client, { taskId, done, at }) {
  await client.put(`/plan-tasks/${taskId}`, { done, at });
}
