import { buildQuestion, buildQuestions } from '@ashore/dev/fakeServer';

import { parseSearchTerms } from '../domain/questionSearch';
import { createAndroidStore } from '../testing/androidStore';
import { openTestDevice } from '../testing/openTestDevice';

async function openDevice(questions) {
  const keyValueStore = createAndroidStore({ capacityBytes: Infinity });
  const device = await openTestDevice({ keyValueStore });
  await device.bank.applyChanges('maths', { questions });
  return device;
}

async function findIds(device, typedText, signal) {
  const options = { subjects: ['maths'], signal };
  return (await device.searchBank(parseSearchTerms(typedText), options)).map((entry) => entry.id);
}

const listBodyReads = ({ keyValueStore }) =>
  keyValueStore.readKeys.filter((key) => key.includes('bank/question/'));

test.each([
  ['叉树', ['tree']],
  ['树', ['tree']],
  ['结点　二叉树', ['tree']],
  ['ＬＩＭＩＴ', ['limit']],
  ['x^2', ['limit']],
  ['sin x', ['limit']],
  ['diverges', ['limit']],
  ['limit 二叉树', []],
  ['display', []],
  ['.*', []],
  ['explanation', []],
])('"%s" finds %j', async (typedText, expected) => {
  const device = await openDevice([
    buildQuestion({ id: 'tree', stem: '一棵完全二叉树有 768 个结点' }),
    buildQuestion({
      id: 'limit',
      stem: 'The limit of $\\displaystyle x^{2}\\sin x$',
      options: ['It diverges'],
    }),
  ]);

  expect(await findIds(device, typedText)).toEqual(expected);
});

test('a passage matches once, under its first question', async () => {
  const passage = { id: 'passage', text: 'Glaciers retreat.' };
  const device = await openDevice(
    [1, 2].map((passageIndex) => buildQuestion({ id: `q${passageIndex}`, passage, passageIndex })),
  );

  expect(await findIds(device, 'glacier')).toEqual(['q1']);
});

test('follows an edit and a removal, and reads only the edited body', async () => {
  const device = await openDevice(buildQuestions(3));
  await findIds(device, 'stem');
  const edited = buildQuestion({ id: 'question-1', version: 2, stem: 'Reworded' });
  await device.bank.applyChanges('maths', { questions: [edited], removedIds: ['question-2'] });
  device.keyValueStore.readKeys.length = 0;

  expect(await findIds(device, 'stem')).toEqual(['question-3']);
  expect(await findIds(device, 'reworded')).toEqual(['question-1']);
  expect(listBodyReads(device)).toHaveLength(1);
});

test('rebuilds a corrupt shard', async () => {
  const device = await openDevice([buildQuestion()]);
  await findIds(device, 'stem');

  device.keyValueStore.corrupt('bank/search/');

  expect(await findIds(device, 'stem')).toEqual(['question-1']);
});

test('works with storage full, and evicts no question', async () => {
  const device = await openDevice([buildQuestion()]);
  device.keyValueStore.capacityBytes = device.keyValueStore.usedBytes;
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect(await findIds(device, 'stem')).toEqual(['question-1']);
  expect(device.bank.getSummary('maths').questionCount).toBe(1);
});

test('stops reading at 100 matches', async () => {
  const device = await openDevice(buildQuestions(1_000));

  expect(await findIds(device, 'stem')).toHaveLength(100);
  expect(listBodyReads(device)).toHaveLength(250);
});

test('an aborted search reads no question', async () => {
  const device = await openDevice([buildQuestion()]);
  const controller = new AbortController();
  controller.abort();

  await findIds(device, 'stem', controller.signal);

  expect(listBodyReads(device)).toEqual([]);
});

test('reads 50,000 questions 250 at a time, and only in the first search', async () => {
  const device = await openDevice(buildQuestions(50_000));
  const multiGet = jest.spyOn(device.keyValueStore, 'multiGet');

  await findIds(device, '没有');
  const actual = await findIds(device, 'question-49999');

  expect(actual).toEqual(['question-49999']);
  expect(Math.max(...multiGet.mock.calls.map(([keys]) => keys.length))).toBe(250);
  expect(listBodyReads(device)).toHaveLength(50_000);
});
