/** @returns {Promise<import('@ashore/common/apiTypes').components['schemas']['StudentActivity']>} */
export async function fetchStudentActivity(client, dayCount) {
  const { data } = await client.get('/staff/activity', { params: { dayCount } });
  return data;
}
