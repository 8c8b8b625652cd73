// Each file in testing/stores is what its release wrote. Never edit one: add a migration instead.
import { openTestDevice } from '../testing/openTestDevice';
import { createReleasedServer, createReleasedStore, releases } from '../testing/releasedStore';
import { createObservable } from '../utils/createObservable';
import { createDownloadIndex } from './downloadIndex';
import { readStoredPosition } from './positionRecorder';
import { persistUnsentMessages } from './unsentMessages';

const listIds = (items) => items.map(({ id }) => id);

describe.each(releases)('the store of release %s', (release) => {
  async function openReleasedDevice() {
    const keyValueStore = await createReleasedStore({}, release);
    return openTestDevice({ server: createReleasedServer(), keyValueStore });
  }

  test('delivers the unsent requests in order, with their fields', async () => {
    const { queue, server, listUnsent } = await openReleasedDevice();

    await queue.flush();

    const at = expect.stringMatching(/^2027-01-10T04:00:/);
    const answers = (response) => [{ questionId: 'paper-1', response, answeredAt: at }];
    const actual = server.requests.map(({ route, params, query, body }) => [
      route,
      { ...params, ...query, ...body },
    ]);
    expect(listUnsent()).toEqual([]);
    expect(actual).toMatchObject([
      ['POST /attempts', { attempts: [{ questionVersion: 1, response: ['A'], at }] }],
      ['DELETE /wrong-items/:questionId', { questionId: 'question-2', at }],
      ['PUT /wrong-items/:questionId/mastered', { questionId: 'question-1', mastered: true, at }],
      ['PUT /plan-tasks/:id', { id: '2027-01-10-review', done: true, at }],
      ['PUT /homework/:homeworkId/answers/:questionId', { response: ['C'], at }],
      ['PUT /sessions/:id/position', { id: 'session-1', seconds: 754, at }],
      ['POST /mock-results/:resultId/answers', { resultId: 'result-1', answers: answers(['B']) }],
      ['PUT /mock-results/:resultId/submission', { answers: answers(['A']), submittedAt: at }],
      [
        'POST /mock-results/:resultId/self-marks',
        { resultId: 'result-2', points: 3, markedAt: at },
      ],
      ['PUT /reminders/:id', { title: '背单词', repeat: 'daily', at }],
      ['DELETE /reminders/:id', { id: 'reminder-2', at }],
      ['PUT /courses/:courseId/reminder', { courseId: 'calculus', enabled: true, at }],
      ['PUT /me/reminder-mail', { enabled: true, at }],
      ['PATCH /me/notes/:questionId', { questionId: 'question-3', text: '洛必达 😀', at }],
      ['POST /question-reports', { reason: 'explanation', comment: 'Step 2 is missing' }],
    ]);
  });

  test('is migrated to the current format version without a scan of its keys', async () => {
    const { store, keyValueStore } = await openReleasedDevice();

    expect(await store.get('formatVersion')).toBe(2);
    expect(keyValueStore.scanCount).toBe(0);
  });

  test('keeps the bank and its cursor', async () => {
    const { bank } = await openReleasedDevice();

    const questions = await bank.getQuestions(listIds(await bank.listEntries('maths')));

    expect(listIds(questions)).toEqual(['question-1', 'question-2', 'question-3']);
    expect(bank.getSummary('maths').cursor).toBe('3');
  });

  test('keeps the notebook’s questions', async () => {
    const { notebookQuestions } = await openReleasedDevice();

    expect(listIds(await notebookQuestions.getQuestions(['question-1']))).toEqual(['question-1']);
  });

  test('keeps every snapshot', async () => {
    const { snapshots } = await openReleasedDevice();

    expect(snapshots.initialSnapshots).toHaveLength(20);
  });

  test('keeps the exam in progress', async () => {
    const { exams } = await openReleasedDevice();

    expect(exams.getDraft('result-1')).toMatchObject({
      answers: [{ response: ['B'] }, { response: ['D'] }],
      unqueuedIds: ['paper-2'],
      flaggedIds: ['paper-2'],
      index: 1,
    });
    expect(await exams.readQuestions('result-1')).toHaveLength(3);
  });

  test('keeps the unfinished practice', async () => {
    const { practice } = await openReleasedDevice();

    expect(await practice.readQuestions()).toHaveLength(3);
    expect(practice.getState().session.answers[0]).toMatchObject({
      stage: 'graded',
      correct: false,
    });
  });

  test('keeps the unsent receipt', async () => {
    const { orderStore } = await openReleasedDevice();

    expect(orderStore.getState().orders).toMatchObject([{ receipt: { data: 'course.algebra' } }]);
  });

  test('keeps the downloads', async () => {
    const index = createDownloadIndex((await openReleasedDevice()).store);

    await index.loaded;

    expect(index.getState().items).toMatchObject([{ material: { id: 'material-1' } }]);
  });

  test('keeps the replay position', async () => {
    const { store } = await openReleasedDevice();

    expect(await readStoredPosition(store, 'session-1')).toMatchObject({ seconds: 754 });
  });

  test('keeps the unsent chat message', async () => {
    const { store } = await openReleasedDevice();
    const chatClient = createObservable({ pendingMessages: [] });

    const actual = await new Promise((restorePendingMessage) =>
      persistUnsentMessages({ ...chatClient, restorePendingMessage }, store, 'session-1'),
    );

    expect(actual).toMatchObject({ text: '第二步为什么？', isQuestion: true });
  });
});
