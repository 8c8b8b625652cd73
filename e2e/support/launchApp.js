/** Runs in the page: creates the preview's IndexedDB store with `entries` before the app opens it. */
function createBrowserStore(entries) {
  const request = indexedDB.open('keyval-store');
  request.onupgradeneeded = () => {
    const store = request.result.createObjectStore('keyval');
    for (const [key, value] of Object.entries(entries)) store.put(value, key);
  };
}

/** Opens the app with the stored session of an account, and nothing cached. */
export async function launchApp(page, { token, user }) {
  await page.addInitScript(createBrowserStore, {
    'secure/sessionToken': token,
    'device/sessionUser': JSON.stringify(user),
  });
  await page.goto('/');
  await page.locator('#root [role]').first().waitFor();
}
