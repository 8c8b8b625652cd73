import { buildQuestion, buildQuestions, createFakeServer, HttpError } from '@ashore/dev/fakeServer';
import { bankRoutes } from '@ashore/dev/fakeServer/bankRoutes';

import { createAndroidStore } from '../testing/androidStore';
import { openTestDevice } from '../testing/openTestDevice';

const maths = { code: 'maths', excludedChapterIds: [] };
const mathsWithoutSeries = { code: 'maths', excludedChapterIds: ['series'] };
const politics = { code: 'politics', excludedChapterIds: [] };
// With its other fields, a question with this explanation takes 1.4 KB.
const longExplanation = '解'.repeat(370);

async function openSyncedDevice(questions, { targets = [maths], ...options } = {}) {
  const device = await openTestDevice({ server: createFakeServer({ questions }), ...options });
  await device.bankSync.sync(targets);
  return device;
}

async function listIds({ bank }, subject = 'maths', chapterIds = undefined) {
  return (await bank.listEntries(subject, chapterIds)).map(({ id }) => id);
}

describe('sync', () => {
  test('indexes what selection and filters need', async () => {
    const passage = { id: 'passage', text: 'Text' };
    const { bank } = await openSyncedDevice([
      buildQuestion({ id: 'a', examYear: 2020, passage, passageIndex: 2 }),
    ]);

    expect(await bank.listEntries('maths')).toEqual([
      {
        id: 'a',
        version: 1,
        chapter: 'limits',
        type: 'single',
        publishedAtMs: Date.UTC(2026, 0, 1),
        examYear: 2020,
        passageId: 'passage',
        passageIndex: 2,
      },
    ]);
  });

  test('an edit replaces the copy and moves it to its new chapter', async () => {
    const device = await openSyncedDevice([buildQuestion({ id: 'a' })]);
    const edited = buildQuestion({ id: 'a', version: 2, chapter: 'matrices', stem: 'Edited' });
    device.server.state.questions.push(edited);

    await device.bankSync.sync([maths]);

    const restarted = await device.restart();
    expect(await restarted.getQuestions(['a'])).toEqual([edited]);
    expect(await restarted.bank.listEntries('maths')).toMatchObject([{ chapter: 'matrices' }]);
  });

  test.each(['retired', 'isRemoved'])('a question that is %s leaves the bank', async (field) => {
    const device = await openSyncedDevice(buildQuestions(2));
    device.server.state.questions.push(buildQuestion({ id: 'question-1', [field]: true }));

    await device.bankSync.sync([maths]);

    expect(await listIds(device)).toEqual(['question-2']);
    expect(await device.getQuestions(['question-1'])).toEqual([]);
  });

  test('resumes after the last stored page', async () => {
    const server = createFakeServer({ questions: buildQuestions(5), questionPageSize: 2 });
    const device = await openTestDevice({ server });
    const restoreRoute = server.override('GET /questions', (request) => {
      if (request.query.cursor) throw new HttpError(503, 'unavailable');
      return bankRoutes.handlers['GET /questions'](request);
    });
    expect(await device.bankSync.sync([maths])).toBe(false);
    restoreRoute();
    server.requests.length = 0;

    const restarted = await device.restart();
    await restarted.bankSync.sync([maths]);

    expect(server.requests.map(({ query }) => query.cursor)).toEqual(['2', '4']);
    expect(await listIds(restarted)).toHaveLength(5);
  });

  test('reports progress after each page', async () => {
    const server = createFakeServer({ questions: buildQuestions(5), questionPageSize: 2 });
    const { bankSync } = await openTestDevice({ server });
    const actual = [];
    bankSync.subscribe(() => {
      const { receivedCount, totalCount } = bankSync.getState().maths ?? {};
      if (totalCount) actual.push(`${receivedCount}/${totalCount}`);
    });

    await bankSync.sync([maths]);

    expect(actual).toEqual(['2/5', '4/5', '5/5']);
  });
});

describe('subjects and variants', () => {
  const questions = [
    buildQuestion({ id: 'limit' }),
    buildQuestion({ id: 'series', chapter: 'series' }),
    buildQuestion({ id: 'marx', subject: 'politics', chapter: 'dialectics' }),
  ];

  test('skips chapters outside the variant', async () => {
    const device = await openSyncedDevice(questions, { targets: [mathsWithoutSeries] });

    expect(await device.getQuestions(['limit', 'series', 'marx'])).toEqual([questions[0]]);
  });

  test('downloads the chapters that a new variant adds', async () => {
    const device = await openSyncedDevice(questions, { targets: [mathsWithoutSeries] });

    await device.bankSync.sync([maths]);

    expect(await listIds(device)).toEqual(['limit', 'series']);
  });

  test('removes the chapters that a new variant drops', async () => {
    const device = await openSyncedDevice(questions);

    await device.bankSync.sync([mathsWithoutSeries]);

    expect(await listIds(device)).toEqual(['limit']);
  });

  test('removes a subject that the student dropped', async () => {
    const device = await openSyncedDevice(questions);

    await device.bankSync.sync([politics]);

    expect(await device.getQuestions(['limit', 'series', 'marx'])).toEqual([questions[2]]);
  });
});

describe('corruption', () => {
  test.each(['bank/question/', 'bank/index/', 'bank/summaries'])(
    'a corrupt %s value is downloaded again',
    async (keyFragment) => {
      const questions = buildQuestions(2);
      const device = await openSyncedDevice(questions);
      device.keyValueStore.corrupt(keyFragment);
      const restarted = await device.restart();
      await restarted.getQuestions(await listIds(restarted));

      await restarted.bankSync.sync([maths]);

      expect(await restarted.getQuestions(await listIds(restarted))).toEqual(questions);
    },
  );

  test('an index that a sync finds corrupt is downloaded again in full', async () => {
    const device = await openSyncedDevice(buildQuestions(2));
    device.keyValueStore.corrupt('bank/index/');
    device.server.state.questions.push(buildQuestion({ id: 'new' }));
    const restarted = await device.restart();

    await restarted.bankSync.sync([maths]);

    expect(await listIds(restarted)).toEqual(['question-1', 'question-2', 'new']);
  });
});

describe('full storage', () => {
  const buildLargeSubject = (count, subject = 'maths') =>
    buildQuestions(count, { subject, explanation: longExplanation }, subject);

  test('a bank over 6 MB is stored in part, and marked as trimmed', async () => {
    const device = await openSyncedDevice(buildLargeSubject(6_000));

    const storedIds = await listIds(await device.restart());

    expect(device.bank.getSummary('maths').isTrimmed).toBe(true);
    expect(storedIds.length).toBeGreaterThan(3_000);
    expect(await device.getQuestions(storedIds)).toHaveLength(storedIds.length);
  });

  test('subjects share the space', async () => {
    const questions = [...buildLargeSubject(5_000), ...buildLargeSubject(5_000, 'politics')];

    const device = await openSyncedDevice(questions, { targets: [maths, politics] });

    expect((await listIds(device, 'maths')).length).toBeGreaterThan(1_000);
    expect((await listIds(device, 'politics')).length).toBeGreaterThan(1_000);
  });

  test('a new request evicts questions and no queued request', async () => {
    const questions = buildLargeSubject(600);
    const device = await openSyncedDevice(questions);
    device.keyValueStore.capacityBytes = device.keyValueStore.usedBytes;

    for (const question of questions) await device.enqueueAttempt(question);

    const restarted = await device.restart();
    expect(restarted.listUnsent()).toHaveLength(600);
    expect(restarted.bank.getSummary('maths')).toMatchObject({
      isTrimmed: true,
      questionCount: 400,
    });
  });

  test('iOS’s out-of-space error evicts questions', async () => {
    const device = await openSyncedDevice(buildQuestions(1));
    const error = new Error('Failed to write value.Error Domain=NSCocoaErrorDomain Code=640');
    jest.spyOn(device.keyValueStore, 'multiSet').mockRejectedValueOnce([error]);

    await device.enqueueAttempt(buildQuestion());

    expect(await listIds(device)).toEqual([]);
  });

  test('another failure to store a request evicts nothing', async () => {
    const device = await openSyncedDevice(buildQuestions(1));
    jest.spyOn(device.keyValueStore, 'multiSet').mockRejectedValueOnce([new Error('locked')]);

    await expect(device.enqueueAttempt(buildQuestion())).rejects.toThrow('locked');

    expect(await listIds(device)).toHaveLength(1);
  });

  test('another failure to store a page does not trim the subject', async () => {
    const device = await openSyncedDevice(buildQuestions(1));
    device.server.state.questions.push(buildQuestion({ id: 'added' }));
    jest.spyOn(device.bank, 'applyPage').mockRejectedValueOnce(new Error('locked'));
    await device.bankSync.sync([maths]);

    await device.bankSync.sync([maths]);

    expect(await listIds(device)).toHaveLength(2);
  });

  test('eviction does not split a passage', async () => {
    const passage = { id: 'passage', text: 'Text' };
    const device = await openSyncedDevice([
      buildQuestion({ id: 'alone' }),
      ...buildQuestions(5, { passage }, 'grouped'),
      ...buildQuestions(198),
    ]);

    await device.bank.evict();

    expect(await listIds(device)).toEqual(['alone']);
  });

  test('a trimmed subject still receives edits', async () => {
    const device = await openSyncedDevice(buildQuestions(201));
    await device.bank.evict();
    const edited = buildQuestion({ id: 'question-1', version: 2 });
    device.server.state.questions.push(edited, buildQuestion({ id: 'new' }));

    await device.bankSync.sync([maths]);

    expect(await device.getQuestions(await listIds(device))).toEqual([edited]);
  });

  test('a reset downloads the evicted questions again', async () => {
    const device = await openSyncedDevice(buildQuestions(201));
    await device.bank.evict();

    await device.bankSync.resetSubject('maths');
    await device.bankSync.sync([maths]);

    expect(await listIds(device)).toHaveLength(201);
  });
});

describe('with 50,000 questions in one chapter', () => {
  const keyValueStore = createAndroidStore({ capacityBytes: 256 * 1024 * 1024 });
  const listBodyReads = () => keyValueStore.readKeys.filter((key) => key.includes('/question/'));
  let device;

  beforeAll(async () => {
    const questions = buildQuestions(50_000, { explanation: longExplanation });
    const server = createFakeServer({ questions, questionPageSize: 10_000 });
    await (await openTestDevice({ server, keyValueStore })).bankSync.sync([maths]);
    Object.assign(keyValueStore, { readKeys: [], scanCount: 0 });
    device = await openTestDevice({ server, keyValueStore });
  });

  test('launch and its sync read no body or index, and scan no keys', async () => {
    await device.bankSync.sync([maths]);

    const bankReads = keyValueStore.readKeys.filter((key) => key.includes('/bank/'));
    expect(bankReads).toEqual([expect.stringContaining('bank/summaries')]);
    expect(keyValueStore.scanCount).toBe(0);
  });

  test('a practice reads only its own questions', async () => {
    const ids = await listIds(device);

    const questions = await device.getQuestions(ids.slice(0, 20));

    expect([ids.length, questions.length, listBodyReads().length]).toEqual([50_000, 20, 20]);
  });
});
