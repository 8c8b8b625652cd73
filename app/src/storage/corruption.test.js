import { fixedUser } from '@ashore/dev/fakeServer';

import { openTestDevice } from '../testing/openTestDevice';
import {
  corruptTexts,
  createReleasedServer,
  createReleasedStore,
  releasedKeys,
  userNamespace,
} from '../testing/releasedStore';
import { writeLargeValue } from './largeValue';
import { fetchNotebook } from './notebookQuery';
import { createUserStore } from './userStore';

const questionIds = ['question-1', 'question-2', 'question-3'];
const listIds = (items) => items.map(({ id }) => id).sort();

/** Opens the released store, then runs every reader and downloads what they find corrupt. */
async function openAndRepair(keyValueStore) {
  const figureStore = { load: async () => {} };
  const server = createReleasedServer();
  const device = await openTestDevice({ server, keyValueStore, figureStore });
  const unsentSequences = device.listUnsent().map(({ sequence }) => sequence);
  await device.bank.listEntries('maths');
  await device.getQuestions(questionIds);
  await device.notebookQuestions.getQuestions(questionIds);
  await device.practice.readQuestions();
  await device.queue.flush();
  await device.bankSync.sync([{ code: 'maths', excludedChapterIds: [] }]);
  await fetchNotebook(device.client, device);
  const entries = await device.searchBank(['option'], { subjects: ['maths'] });
  return {
    unsentSequences,
    undeliveredCount: device.listUnsent().length,
    bankIds: listIds(await device.bank.getQuestions(listIds(entries))),
    notebookIds: listIds(await device.notebookQuestions.getQuestions(['question-3'])),
  };
}

/** The outcome of openAndRepair when only the request under `corruptKey`, if any, is lost. */
function buildExpectedOutcome(corruptKey) {
  const sequences = Array.from({ length: 15 }, (_, index) => index + 2);
  return {
    unsentSequences: sequences.filter((sequence) => corruptKey !== `queue/request/${sequence}`),
    undeliveredCount: 0,
    bankIds: questionIds,
    notebookIds: ['question-3'],
  };
}

// The snapshots and the requests each have one format, so one of each stands for the rest.
const isRepeatedKind = (key) =>
  /^cache\/snapshot\/(?!\["plan"\])|^queue\/request\/(?!9$)/.test(key);
const keys = releasedKeys
  .filter((key) => key.startsWith(userNamespace))
  .map((key) => key.slice(userNamespace.length))
  .filter((key) => !isRepeatedKind(key));

test.each([...keys, 'formatVersion'])('a corrupt %s loses nothing else', async (key) => {
  for (const text of corruptTexts) {
    const keyValueStore = await createReleasedStore({ [userNamespace + key]: text });

    const actual = await openAndRepair(keyValueStore);

    expect({ text, ...actual }).toEqual({ text, ...buildExpectedOutcome(key) });
  }
});

const largeValueKeys = keys.filter((key) => keys.includes(`${key}/0`));

test.each(largeValueKeys)(
  'intact parts of %s with the wrong content lose nothing else',
  async (key) => {
    for (const value of [42, 'text', [null], { key: 42 }]) {
      const keyValueStore = await createReleasedStore();
      await writeLargeValue(createUserStore(keyValueStore, fixedUser.id), key, value);

      const actual = await openAndRepair(keyValueStore);

      expect({ value, ...actual }).toEqual({ value, ...buildExpectedOutcome(key) });
    }
  },
);

test('a request whose payload would break an overlay is skipped alone', async () => {
  const request = { sequence: 9, kind: 'examSubmission', payload: { id: 'id', answers: 42 } };
  const keyValueStore = await createReleasedStore({
    [`${userNamespace}queue/request/9`]: JSON.stringify(request),
  });

  expect(await openAndRepair(keyValueStore)).toEqual(buildExpectedOutcome('queue/request/9'));
});

test('a corrupt exam draft leaves the other drafts', async () => {
  const keyValueStore = await createReleasedStore();
  const store = createUserStore(keyValueStore, fixedUser.id);
  await store.set('exam/drafts', [{ id: 'corrupt' }, ...(await store.get('exam/drafts'))]);

  const { exams } = await openTestDevice({ keyValueStore });

  expect(listIds(exams.getState().drafts)).toEqual(['result-1']);
});
