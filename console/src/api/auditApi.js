/** @returns {Promise<import('@ashore/common/apiTypes').components['schemas']['AuditEntryPage']>} */
export async function fetchAuditEntries(client, params) {
  const { data } = await client.get('/staff/audit-log', { params });
  return data;
}
