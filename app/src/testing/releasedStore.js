import {
  buildCourse,
  buildHomework,
  buildMockPaper,
  buildMockResult,
  buildQuestions,
  buildSession,
  createFakeServer,
  fixedUser,
} from '@ashore/dev/fakeServer';

import { createAndroidStore } from './androidStore';
import firstValues from './stores/0.1.0.json';
import secondValues from './stores/0.2.0.json';

const valuesByRelease = { '0.1.0': firstValues, '0.2.0': secondValues };

export const releases = Object.keys(valuesByRelease);
export const userNamespace = `user/${fixedUser.id}/`;
export const releasedKeys = Object.keys(firstValues);

/** Malformed JSON, then well-formed JSON of each type. */
export const corruptTexts = [
  '{"truncated',
  '1e300',
  '"text"',
  '{}',
  '{"key":null}',
  '[]',
  '[null]',
];

/** Starts each test's clock a minute after the store was written, so its exam is still open. */
export function startClockAfterRelease() {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2027-01-10T04:01:00Z'), advanceTimers: true });
  });
  afterEach(() => jest.useRealTimers());
}

/** A key-value store as `release` left it, with the texts in `replacements` by key. */
export async function createReleasedStore(replacements = {}, release = '0.1.0') {
  const keyValueStore = createAndroidStore();
  await keyValueStore.multiSet(Object.entries({ ...valuesByRelease[release], ...replacements }));
  return keyValueStore;
}

/** A fake server with everything that the released store's requests refer to. */
export function createReleasedServer() {
  const paper = buildMockPaper(buildQuestions(2, {}, 'paper'));
  return createFakeServer({
    questions: buildQuestions(3),
    courses: [buildCourse({ isOwned: true })],
    sessions: [buildSession()],
    homework: [buildHomework(buildQuestions(2, {}, 'homework'))],
    mockResults: ['result-1', 'result-2'].map((id) => buildMockResult(paper, { id })),
  });
}
