import { z } from 'zod';

import { parseStoredValue } from './storedValue.js';

// Android cannot read a value over 2 MB, and a UTF-16 code unit takes up to 3 bytes of UTF-8.
const maxPartLength = 400_000;
const maxPartCount = 1_000;

const headerSchema = z.object({ revision: z.int(), partCount: z.int().min(1).max(maxPartCount) });
const partSchema = z.object({ revision: z.int(), text: z.string() });

function getPartKeys(key, partCount = 0) {
  return Array.from({ length: partCount }, (_, index) => `${key}/${index}`);
}

/** Stores a JSON value of any size as a header and numbered parts. */
export async function writeLargeValue(store, key, value) {
  const previousHeader = await store.get(key, headerSchema);
  const text = JSON.stringify(value);
  const partCount = Math.ceil(text.length / maxPartLength);
  const revision = (previousHeader?.revision ?? 0) + 1;
  const parts = getPartKeys(key, partCount).map((partKey, index) => [
    partKey,
    { revision, text: text.slice(index * maxPartLength, (index + 1) * maxPartLength) },
  ]);
  await store.setMany([...parts, [key, { revision, partCount }]]);
  await store.removeMany(getPartKeys(key, previousHeader?.partCount).slice(partCount));
}

/**
 * Resolves to undefined when a part is missing, corrupt or left by an interrupted write, or when the
 * value fails `schema`.
 */
export async function readLargeValue(store, key, schema) {
  const header = await store.get(key, headerSchema);
  if (!header) return undefined;
  const parts = await store.getMany(getPartKeys(key, header.partCount), partSchema);
  if (!parts.every((part) => part?.revision === header.revision)) return undefined;
  return parseStoredValue(parts.map((part) => part.text).join(''), schema);
}
