import { randomUUID } from 'node:crypto';
import { fetchNotebook, notebookOverlay } from '@ashore/app/src/storage/notebookQuery.js';
import { isInSnapshot, isUnsent } from '@ashore/app/src/storage/requestQueue.js';
import { openUserData } from '@ashore/app/src/storage/userData.js';
import { createAndroidStore } from '@ashore/app/src/testing/androidStore.js';
import { getServerUrl } from '@ashore/dev/stack/server.mjs';
import axios, { AxiosError } from 'axios';

/** The queue payload of an answer to a single-choice question. */
export function buildAttemptPayload(question, { correct, isRedo = false, at }) {
  const wrongLetter = question.answer[0] === 'A' ? 'B' : 'A';
  return {
    id: randomUUID(),
    questionId: question.id,
    questionVersion: question.version,
    subject: question.subject,
    context: 'practice',
    response: correct ? question.answer : [wrongLetter],
    isRedo,
    correct,
    at,
  };
}

/** Runs the app's own storage and queue code in Node, signed in to the real server as `account`. */
export async function openHeadlessDevice(settings, account) {
  const keyValueStore = createAndroidStore();
  const sendRequest = axios.getAdapter('fetch');
  /** Resolves the promise of `loseNextResponse`, while one is pending. */
  let reportLostResponse;
  let notebookSnapshot = { data: [], acknowledgementIndex: 0 };

  async function adapter(config) {
    const response = await sendRequest(config);
    if (!reportLostResponse || config.method === 'get') return response;
    reportLostResponse();
    reportLostResponse = undefined;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }

  const userData = await openUserData({
    keyValueStore,
    http: { baseUrl: getServerUrl(settings), adapter },
    userId: account.user.id,
    token: account.token,
  });
  const { queue, client } = userData;

  return {
    userData,
    queue,
    listUnsent: () => queue.getState().requests.filter(isUnsent),

    /** Lets the server apply the next write, then fails it with a network error. Resolves then. */
    loseNextResponse: () => new Promise((resolve) => (reportLostResponse = resolve)),

    async refreshNotebook() {
      notebookSnapshot = await queue.readSnapshot(() => fetchNotebook(client, userData));
    },

    /** The notebook as the screen shows it: the last snapshot plus the requests that it lacks. */
    getNotebook() {
      const { requests } = queue.getState();
      const missingRequests = requests.filter(
        (request) => !isInSnapshot(request, notebookSnapshot),
      );
      return notebookOverlay.apply(notebookSnapshot.data, missingRequests);
    },
  };
}
