/** Lists the keys of the browser stand-in for AsyncStorage. */
export function listStorageKeys(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target }) => {
          const request = target.result.transaction('keyval').objectStore('keyval').getAllKeys();
          request.onsuccess = () => resolve(request.result);
        };
      }),
  );
}
