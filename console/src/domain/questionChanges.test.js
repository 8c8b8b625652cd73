import { createContent } from './question';
import { listConflictingSections, mergeContent } from './questionChanges';

const base = createContent({ stem: 'Old', options: ['x', 'y'], answer: ['A'] });

test('edits of different sections are both kept', () => {
  const edits = {
    base,
    local: { ...base, stem: 'Local' },
    remote: { ...base, explanation: 'Remote' },
  };

  expect(mergeContent(edits)).toEqual({ ...base, stem: 'Local', explanation: 'Remote' });
});

test('a discarded section takes the remote value', () => {
  const edits = {
    base,
    local: { ...base, stem: 'Local', points: 2 },
    remote: { ...base, stem: 'Remote' },
  };

  expect(mergeContent(edits, ['stem'])).toEqual({ ...base, stem: 'Remote', points: 2 });
});

test('the same edit on both sides is no conflict', () => {
  const edited = { ...base, stem: 'New' };

  expect(listConflictingSections({ base, local: edited, remote: edited })).toEqual([]);
});

test('reordered options conflict with a changed key', () => {
  const edits = {
    base,
    local: { ...base, options: ['y', 'x'] },
    remote: { ...base, answer: ['B'] },
  };

  expect(listConflictingSections(edits)).toEqual(['answer']);
});
