import { randomUUID } from 'node:crypto';
import { applyNotebookEvents } from '@ashore/app/src/domain/notebook.js';
import {
  attemptRequest,
  notebookDeletionRequest,
  notebookMarkRequest,
} from '@ashore/app/src/storage/requestKinds.js';
import fc from 'fast-check';
import { expect, test } from '../support/fixtures.js';
import { listSingleChoiceQuestions } from '../support/notebook.js';
import { buildAttemptPayload, openHeadlessDevice } from '../support/openHeadlessDevice.js';

const dayMs = 24 * 60 * 60 * 1000;
const startMs = Date.now() - dayMs;
const getTimestamp = (second) => new Date(startMs + second * 1000).toISOString();

/** Keeps the fields that the notebook's rules decide, in a comparable form. */
function normalizeNotebook(items) {
  return Object.fromEntries(
    items.map(({ questionId, timesWrong, lastWrongAt, mastered, correctRedoCount }) => [
      questionId,
      { timesWrong, mastered, correctRedoCount, lastWrongAtMs: Date.parse(lastWrongAt) },
    ]),
  );
}

async function fetchServerNotebook(api) {
  return normalizeNotebook((await api.get('/wrong-items')).data.items);
}

test('500 queued attempts survive overlapping flushes, a lost response and a refusal', async ({
  stack,
  student,
}) => {
  const questions = (await listSingleChoiceQuestions(student.api, 'politics')).slice(0, 20);
  const device = await openHeadlessDevice(stack.settings, student);
  const attempts = Array.from({ length: 500 }, (_, index) =>
    buildAttemptPayload(questions[index % questions.length], {
      correct: index % 3 === 0,
      at: getTimestamp(index),
    }),
  );
  const [refused] = attempts.splice(250, 1, { ...attempts[250], questionId: randomUUID() });
  const accepted = attempts.filter(({ id }) => id !== refused.id);
  for (const attempt of attempts) await device.queue.enqueue(attemptRequest, attempt);

  device.loseNextResponse();
  await Promise.all([1, 2, 3, 4].map(() => device.queue.flush({ retryRefused: true })));

  expect(device.listUnsent()).toMatchObject([
    { payload: { id: refused.id }, refusalCode: 'question_not_found' },
  ]);
  expect((await student.api.get('/me/progress')).data).toMatchObject({
    attemptCount: 499,
    correctCount: accepted.filter(({ correct }) => correct).length,
  });
  const expected = questions.map(({ id }) => {
    const mistakes = accepted.filter((attempt) => attempt.questionId === id && !attempt.correct);
    const lastWrongAt = mistakes.at(-1).at;
    const timesWrong = mistakes.length;
    return { questionId: id, timesWrong, lastWrongAt, mastered: false, correctRedoCount: 0 };
  });
  expect(await fetchServerNotebook(student.api)).toEqual(normalizeNotebook(expected));
});

const questionCount = 3;

/** One action on one device. Times repeat and run backwards, as with two unsynchronised clocks. */
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  questionIndex: fc.nat(questionCount - 1),
  second: fc.nat(15),
  action: fc.constantFrom('wrong', 'wrong', 'correct', 'redo', 'redo', 'delete', 'mark', 'unmark'),
  delivery: fc.constantFrom('offline', 'offline', 'flush', 'lostResponse', 'refresh'),
});

function buildRequest(question, { action, second }, firstSecond) {
  const at = getTimestamp(firstSecond + second);
  const fields = { id: randomUUID(), questionId: question.id, at };
  if (action === 'delete') {
    return { kind: notebookDeletionRequest, eventKind: 'delete', payload: fields };
  }
  if (action === 'mark' || action === 'unmark') {
    const payload = { ...fields, mastered: action === 'mark' };
    return { kind: notebookMarkRequest, eventKind: 'mark', payload };
  }
  const grade = { correct: action !== 'wrong', isRedo: action === 'redo', at };
  return {
    kind: attemptRequest,
    eventKind: 'attempt',
    payload: buildAttemptPayload(question, grade),
  };
}

async function deliverRequests(device, delivery) {
  if (delivery === 'lostResponse') device.loseNextResponse();
  if (delivery === 'refresh') await device.refreshNotebook();
  else if (delivery !== 'offline') await device.queue.flush();
}

test('two devices and the server agree on the notebook in any delivery order', async ({
  stack,
  student,
}) => {
  const questions = await listSingleChoiceQuestions(student.api, 'politics');
  // All runs share one account, so each run starts in a later minute and adds to these events.
  const events = [];
  let firstSecond = 0;

  async function runSteps(steps) {
    firstSecond += 60;
    const devices = [
      await openHeadlessDevice(stack.settings, student),
      await openHeadlessDevice(stack.settings, student),
    ];
    for (const step of steps) {
      const device = devices[step.deviceIndex];
      const request = buildRequest(questions[step.questionIndex], step, firstSecond);
      events.push({ ...request.payload, kind: request.eventKind });
      await device.queue.enqueue(request.kind, request.payload);
      await deliverRequests(device, step.delivery);
    }
    for (const device of devices) await device.queue.flush();
    for (const device of devices) await device.refreshNotebook();

    const expected = normalizeNotebook(applyNotebookEvents([], events));
    expect(await fetchServerNotebook(student.api)).toEqual(expected);
    for (const device of devices) expect(normalizeNotebook(device.getNotebook())).toEqual(expected);
  }

  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 25, size: 'max' });
  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: 2028, numRuns: 60 });
});
