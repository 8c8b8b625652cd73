/** @typedef {import('@ashore/common/apiTypes').components['schemas']} Schemas */

export async function verifyReceipt(client, receipt) {
  await client.post('/entitlements/verify', receipt);
}

/** @returns {Promise<Schemas['RestoreResult']>} */
export async function restoreReceipts(client, receipts) {
  const { data } = await client.post('/entitlements/restore', { receipts });
  return data;
}

/** @returns {Promise<Schemas['Purchase'][]>} */
export async function fetchPurchases(client) {
  const { data } = await client.get('/me/purchases');
  return data.items;
}
