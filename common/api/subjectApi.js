/** @returns {Promise<import('../apiTypes').components['schemas']['SubjectList']>} */
export async function fetchSubjects(client) {
  const { data } = await client.get('/subjects');
  return data;
}
