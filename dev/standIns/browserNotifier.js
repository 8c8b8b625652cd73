import { createFakeNotifier } from './notifier';

const storageKey = 'fakeNotifier';
const pollIntervalMs = 1000;
const bannerDurationMs = 30_000;

/** Draws a notification over the page, as a phone draws it over the app. */
function showBanner(notification, onTap) {
  const banner = document.createElement('button');
  banner.ariaLabel = `Notification: ${notification.title}`;
  banner.innerText = `${notification.title}\n${notification.body}`;
  banner.style.cssText = `position: fixed; inset: 8px 8px auto; z-index: 10000; padding: 14px 16px;
    border: 0; border-radius: 18px; background: #2b3340; color: #fff; text-align: left;
    font: 14px/20px system-ui; box-shadow: 0 8px 24px #0005; cursor: pointer`;
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), bannerDurationMs);
}

/**
 * The fake Notifier on the page's clock. Its state outlasts a reload, as a phone's does. It is
 * `window.fakeNotifier`, so `fakeNotifier.setPermission('denied')` works in the browser's console.
 */
export function createBrowserNotifier() {
  const notifier = createFakeNotifier({
    state: JSON.parse(localStorage.getItem(storageKey)),
    onChange: (state) => localStorage.setItem(storageKey, JSON.stringify(state)),
    onOpenSettings() {
      if (!window.confirm('Phone settings: allow notifications from Ashore?')) return;
      notifier.setPermission('granted');
      // Leaving a phone's settings returns the app to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  });
  setInterval(() => {
    for (const notification of notifier.fireDue(new Date())) {
      showBanner(notification, () => notifier.tap(notification));
    }
  }, pollIntervalMs);
  window.fakeNotifier = notifier;
  return notifier;
}
