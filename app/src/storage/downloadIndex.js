import { z } from 'zod';

import { createObservable } from '../utils/createObservable.js';

const indexKey = 'downloadIndex';
const itemSchema = z.object({ name: z.string(), courseId: z.string() });

/** The persistent list of downloads. Its state is `{items}`, which is undefined until it is read. */
export function createDownloadIndex(store) {
  const { getState, setState, subscribe } = createObservable({});
  const loaded = store.getList(indexKey, itemSchema).then((items) => setState({ items }));

  async function updateItems(update) {
    await loaded;
    const items = update(getState().items);
    setState({ items });
    await store.set(indexKey, items);
  }

  const omitItem = (items, name) => items.filter((item) => item.name !== name);

  return {
    getState,
    subscribe,
    loaded,
    addItem: (item) => updateItems((items) => [...omitItem(items, item.name), item]),
    removeItem: (name) => updateItems((items) => omitItem(items, name)),
  };
}
