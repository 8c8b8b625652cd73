/** @typedef {import('@ashore/common/apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ManagedUserPage']>} */
export async function fetchUsers(client, params) {
  const { data } = await client.get('/staff/users', { params });
  return data;
}

export async function setUserRole(client, userId, role) {
  await client.put(`/staff/users/${userId}/role`, { role });
}

export async function suspendUser(client, userId) {
  await client.put(`/staff/users/${userId}/suspension`);
}

export async function reinstateUser(client, userId) {
  await client.delete(`/staff/users/${userId}/suspension`);
}

/** @returns {Promise<Schemas['Invitation'][]>} */
export async function fetchInvitations(client) {
  const { data } = await client.get('/staff/invitations');
  return data.items;
}

/** @returns {Promise<Schemas['Invitation']>} */
export async function createInvitation(client, { email, role, language }) {
  const { data } = await client.post('/staff/invitations', { email, role, language });
  return data;
}

export async function revokeInvitation(client, invitationId) {
  await client.delete(`/staff/invitations/${invitationId}`);
}
