/** @typedef {import('@ashore/common/apiTypes').components['schemas']} Schemas */

const getPaperPath = (id) => `/staff/mock-papers/${encodeURIComponent(id)}`;

/** @returns {Promise<Schemas['StaffMockPaperPage']>} */
export async function fetchPapers(client, params) {
  const { data } = await client.get('/staff/mock-papers', { params });
  return data;
}

/** @returns {Promise<Schemas['StaffMockPaper']>} */
export async function fetchPaper(client, id) {
  const { data } = await client.get(getPaperPath(id));
  return data;
}

/** @returns {Promise<Schemas['MockBlueprint'][]>} */
export async function fetchBlueprints(client) {
  const { data } = await client.get('/staff/mock-blueprints');
  return data.items;
}

/** @returns {Promise<Schemas['MockScoreDistribution']>} */
export async function fetchScoreDistribution(client, id) {
  const { data } = await client.get(`${getPaperPath(id)}/scores`);
  return data;
}

/** @returns {Promise<string[]>} The ids of the questions in the published papers of `subject`. */
export async function fetchPaperQuestionIds(client, subject) {
  const { data } = await client.get('/staff/mock-paper-questions', { params: { subject } });
  return data.ids;
}

export async function createPaper(client, content) {
  const { data } = await client.post('/staff/mock-papers', content);
  return data;
}

export async function updatePaper(client, id, { revision, content }) {
  const { data } = await client.put(getPaperPath(id), { revision, content });
  return data;
}

export async function deletePaper(client, id) {
  await client.delete(getPaperPath(id));
}

export async function publishPaper(client, id) {
  await client.put(`${getPaperPath(id)}/publication`);
}

export async function unpublishPaper(client, id) {
  await client.delete(`${getPaperPath(id)}/publication`);
}
