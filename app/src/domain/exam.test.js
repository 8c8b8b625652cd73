import { createDraft, markAnswersQueued, setDraftResponse } from './exam';

const nowMs = Date.UTC(2026, 0, 1, 4);
const emptyDraft = createDraft({ id: 'result', deadlineAt: '2026-01-01T07:00:00.000Z' });

test('a change wins over the previous answer after the clock is corrected backwards', () => {
  const draft = setDraftResponse(emptyDraft, 'question', ['A'], nowMs);

  const actual = setDraftResponse(draft, 'question', ['B'], nowMs - 5_000);

  expect(actual.answers).toMatchObject([{ response: ['B'] }]);
});

test('an answer that changes while its batch is being queued goes in the next batch', () => {
  const queuedDraft = setDraftResponse(emptyDraft, 'question', ['A'], nowMs);
  const changedDraft = setDraftResponse(queuedDraft, 'question', ['B'], nowMs + 1);

  expect(markAnswersQueued(changedDraft, queuedDraft.answers).unqueuedIds).toEqual(['question']);
});
