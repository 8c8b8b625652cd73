import { z } from 'zod';

import { buildSearchText } from '../domain/questionSearch.js';
import { readLargeValue, writeLargeValue } from './largeValue.js';
import { cachePrefix } from './userStore.js';

export const maxResultCount = 100;
const shardSize = 250;
const shardSchema = z.record(z.string(), z.string());

const getRevisionId = ({ id, version }) => `${id}@${version}`;

/**
 * Searches the offline bank one shard at a time. A shard holds the search text of 250 questions. It
 * is written by the first search that reaches it, and repaired by any search that finds it outdated.
 *
 * @param store Must not evict: a shard is worth less than the questions that it would displace.
 */
export function createBankSearch(store, bank) {
  /** Shards end with their chapter, so a new question shifts none in another chapter. */
  async function listShards(subject) {
    const shards = [];
    for (const chapterId of bank.getSummary(subject).chapterIds) {
      const entries = await bank.listEntries(subject, [chapterId]);
      for (let start = 0; start < entries.length; start += shardSize) {
        const key = `${cachePrefix}bank/search/${subject}/${chapterId}/${start}`;
        shards.push({ key, entries: entries.slice(start, start + shardSize) });
      }
    }
    return shards;
  }

  /** Resolves to the search text of each of `entries`, by revision id. */
  async function loadShard(key, entries) {
    const storedTexts = (await readLargeValue(store, key, shardSchema)) ?? {};
    const missingEntries = entries.filter((entry) => !(getRevisionId(entry) in storedTexts));
    if (missingEntries.length === 0) return storedTexts;

    const questions = await bank.getQuestions(missingEntries.map((entry) => entry.id));
    const texts = Object.fromEntries([
      ...entries.map(getRevisionId).map((revisionId) => [revisionId, storedTexts[revisionId]]),
      ...questions.filter(Boolean).map((body) => [getRevisionId(body), buildSearchText(body)]),
    ]);
    await writeLargeValue(store, key, texts).catch((error) =>
      console.warn(`Search shard ${key} not stored`, error),
    );
    return texts;
  }

  /**
   * Resolves to the entries of the first `maxResultCount` questions that hold all `terms`.
   *
   * @param {string[]} terms From parseSearchTerms.
   * @param {{subjects: string[], signal?: AbortSignal}} options `subjects` are searched in order.
   */
  return async function searchBank(terms, { subjects, signal }) {
    const matches = [];
    for (const subject of subjects) {
      for (const { key, entries } of await listShards(subject)) {
        if (signal?.aborted) return matches;
        const texts = await loadShard(key, entries);
        const isMatch = (entry) =>
          terms.every((term) => texts[getRevisionId(entry)]?.includes(term));
        matches.push(...entries.filter(isMatch));
        if (matches.length >= maxResultCount) return matches.slice(0, maxResultCount);
      }
    }
    return matches;
  };
}
