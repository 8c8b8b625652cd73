import { createApiClient } from '@ashore/common/api/client.js';
import { createBankSearch } from './bankSearch.js';
import { openBankStore } from './bankStore.js';
import { createBankSync } from './bankSync.js';
import { openExamStore } from './examStore.js';
import { createFigurePrefetcher } from './figurePrefetcher.js';
import { createNotebookQuestionStore } from './notebookQuestionStore.js';
import { openOrderStore } from './orderStore.js';
import { openPracticeStore } from './practiceStore.js';
import { requestKinds } from './requestKinds.js';
import { isInSnapshot, openRequestQueue } from './requestQueue.js';
import { openServerClock } from './serverClock.js';
import { openSnapshotStore } from './snapshotStore.js';
import { discardCache, discardIncompatibleCache, migrateStore } from './storeFormat.js';
import { createUserStore, withEviction } from './userStore.js';

// A snapshot that no screen has fetched for this long stops keeping accepted requests in the log.
const snapshotRetentionMs = 30 * 24 * 60 * 60 * 1000;

function pruneRequestLog(queue, snapshots) {
  const lastFetchMs = Math.max(...snapshots.map((snapshot) => snapshot.fetchedAtMs));
  const recentSnapshots = snapshots.filter(
    (snapshot) => lastFetchMs - snapshot.fetchedAtMs < snapshotRetentionMs,
  );
  return queue.pruneAcknowledged((request) =>
    recentSnapshots.some(
      (snapshot) => snapshot.kindNames.includes(request.kind) && !isInSnapshot(request, snapshot),
    ),
  );
}

/** The user store that was last opened on each keyValueStore. */
const openStores = new WeakMap();

// Work in flight from the previous session must not write after a wipe or beside a new session.
async function replaceOpenStore(keyValueStore, userId) {
  const previousStore = openStores.get(keyValueStore);
  const store = createUserStore(keyValueStore, userId);
  openStores.set(keyValueStore, store);
  await previousStore?.close();
  return store;
}

/** Removes everything that the device keeps for `userId`, unsent requests included. */
export async function wipeUserData(keyValueStore, userId) {
  const store = await replaceOpenStore(keyValueStore, userId);
  await store.removeMany(await store.listKeys(''));
}

/** Removes what the server can send again. Unsent requests and drafts stay. */
export async function discardUserCache(keyValueStore, userId) {
  await discardCache(await replaceOpenStore(keyValueStore, userId));
}

/** Opens everything that the device keeps for one signed-in user. Sends no request. */
export async function openUserData({
  keyValueStore,
  figureStore,
  http,
  userId,
  token,
  onUnauthorized,
}) {
  const baseStore = await replaceOpenStore(keyValueStore, userId);
  await discardIncompatibleCache(baseStore);
  const bank = await openBankStore(baseStore);
  const store = withEviction(baseStore, bank.evict);
  await migrateStore(store);

  const [clock, snapshots, orderStore, practice, exams] = await Promise.all([
    openServerClock(store),
    openSnapshotStore(store),
    openOrderStore(store),
    openPracticeStore(store),
    openExamStore(store),
  ]);
  const client = createApiClient({
    ...http,
    token,
    onUnauthorized,
    onServerTime: clock.setServerTime,
  });
  const queue = await openRequestQueue({
    store,
    client,
    kinds: requestKinds,
    lastAcknowledgementIndex: Math.max(
      0,
      ...snapshots.initialSnapshots.map((snapshot) => snapshot.acknowledgementIndex),
    ),
  });
  // A full disk must not stop the app from opening.
  await pruneRequestLog(queue, snapshots.initialSnapshots).catch((error) =>
    console.warn('Request log not pruned', error),
  );

  const notebookQuestions = createNotebookQuestionStore(store);
  const figures = createFigurePrefetcher(store, figureStore);
  const bankSync = createBankSync({ bank, client, clock, figures });

  /** Reads questions from the bank, or else from the notebook, and omits those in neither. */
  async function getQuestions(questionIds) {
    const bankQuestions = await bank.getQuestions(questionIds);
    const missingIds = questionIds.filter((_, index) => !bankQuestions[index]);
    if (missingIds.length === 0) return bankQuestions;
    const copies = await notebookQuestions.getQuestions(missingIds);
    return bankQuestions.map((question) => question ?? copies.shift()).filter(Boolean);
  }

  return {
    store,
    clock,
    client,
    queue,
    snapshots,
    bank,
    bankSync,
    notebookQuestions,
    orderStore,
    practice,
    exams,
    figures,
    getQuestions,
    searchBank: createBankSearch(baseStore, bank),
  };
}
