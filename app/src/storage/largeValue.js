// Android cannot read a value over 2 MB, and a UTF-16 code unit takes up to 3 bytes of UTF-8.
const maxPartLength = 400_000;

function getPartKeys(key, partCount = 0) {
  return Array.from({ length: partCount }, (_, index) => `${key}/${index}`);
}

/** Stores a JSON value of any size as a header and numbered parts. */
export async function writeLargeValue(store, key, value) {
  const previousHeader = await store.get(key);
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

/** Resolves to undefined when a part is missing, corrupt or left by an interrupted write. */
export async function readLargeValue(store, key) {
  const header = await store.get(key);
  if (!header?.partCount) return undefined;
  const parts = await store.getMany(getPartKeys(key, header.partCount));
  if (!parts.every((part) => part?.revision === header.revision)) return undefined;
  try {
    return JSON.parse(parts.map((part) => part.text).join(''));
  } catch {
    return undefined;
  }
}
