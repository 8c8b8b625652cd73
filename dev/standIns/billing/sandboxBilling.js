import { createObservable } from '@ashore/app/src/utils/createObservable';
import { createApiClient } from '@ashore/common/api/client.js';

const storeAccountKey = 'sandbox/storeAccount';
/** Every install starts on this account, as a phone stays signed in to its store. */
const defaultStoreAccount = 'tester';
const pollIntervalMs = 2000;

const buildPath = (...segments) => `/${segments.map(encodeURIComponent).join('/')}`;

/**
 * A Billing that buys from dev/sandboxStore. `sheet` is an observable of `{request}`, which
 * SandboxSheet shows and answers.
 */
export function createSandboxBilling({ storeUrl, keyValueStore }) {
  const client = createApiClient({ baseUrl: storeUrl });
  const sheet = createObservable({ request: null });
  const listeners = new Set();
  let pollTimer;

  async function getStoreAccount() {
    return (await keyValueStore.getItem(storeAccountKey)) ?? defaultStoreAccount;
  }

  function convertToResult(storeAccount, purchase) {
    const { productId, status } = purchase;
    const finish = () => client.post(buildPath(storeAccount, productId, 'finish'), { status });
    return { ...purchase, finish };
  }

  async function listPurchases() {
    const storeAccount = await getStoreAccount();
    const { data } = await client.get(buildPath(storeAccount));
    return data.map((purchase) => convertToResult(storeAccount, purchase));
  }

  function schedulePoll(delayMs) {
    clearTimeout(pollTimer);
    if (listeners.size > 0) pollTimer = setTimeout(reportUpdates, delayMs);
  }

  /** Polls again while a purchase is pending or the store cannot be reached. */
  async function reportUpdates() {
    const results = await listPurchases().catch(() => null);
    for (const result of results?.filter(({ isFinished }) => !isFinished) ?? []) {
      listeners.forEach((listener) => listener(result));
    }
    if (!results || results.some(({ status }) => status === 'pending')) {
      schedulePoll(pollIntervalMs);
    }
  }

  async function purchase(productId, { accountToken }) {
    const initialStoreAccount = await getStoreAccount();
    const { status, storeAccount } = await new Promise((resolve) => {
      sheet.setState({ request: { productId, initialStoreAccount, resolve } });
    });
    sheet.setState({ request: null });
    await keyValueStore.setItem(storeAccountKey, storeAccount);

    const purchases = await listPurchases();
    const isPending = purchases.some(
      (other) => other.productId === productId && other.status === 'pending',
    );
    if (status === 'dismissed') return { productId, status: isPending ? 'pending' : 'cancelled' };
    if (status === 'cancelled' && !isPending) return { productId, status };

    const { data } = await client.put(buildPath(storeAccount, productId), { status, accountToken });
    if (data.status === 'pending') schedulePoll(pollIntervalMs);
    return convertToResult(storeAccount, data);
  }

  function onUpdate(listener) {
    listeners.add(listener);
    schedulePoll(0);
    return () => listeners.delete(listener);
  }

  return { purchase, restore: listPurchases, onUpdate, sheet };
}
