import { i18n } from '@ashore/app/src/locales/i18n';
import { createAuthBrowser } from '@ashore/app/src/services/authBrowser';
import { createConnectivity } from '@ashore/app/src/services/connectivity';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { enableScreens } from 'react-native-screens';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserNotifier } from './browserNotifier';
import { createFigureStore } from './figureStore';
import { files } from './files';
import { applyBrowserFontScale } from './fontScale';
import { indexedDbStore } from './indexedDbStore';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { createTokenStore } from './tokenStore';

const silentHaptics = { notifySuccess() {}, notifyError() {}, notifySelection() {} };
const fixedOrientation = { lockLandscape() {}, lockPortrait() {} };

/** NetInfo listens to `navigator.connection`, whose event Chromium's headless shell never fires. */
function forwardConnectionEvents() {
  const notifyChange = () => navigator.connection?.dispatchEvent(new Event('change'));
  window.addEventListener('online', notifyChange);
  window.addEventListener('offline', notifyChange);
}

/** Without a document language, a browser may draw Chinese text with Japanese glyph forms. */
function syncDocumentLanguage() {
  const setDocumentLanguage = (language) => {
    document.documentElement.lang = language === 'zh' ? 'zh-CN' : language;
  };
  setDocumentLanguage(i18n.language);
  i18n.on('languageChanged', setDocumentLanguage);
}

/** The services of the browser preview. */
export function createBrowserServices() {
  // Sign-in redirects its popup to this app, which hands the URL back to the opener.
  maybeCompleteAuthSession();
  // Takes inactive tabs out of the focus order, as a phone does by default.
  enableScreens();
  applyBrowserFontScale();
  forwardConnectionEvents();
  syncDocumentLanguage();

  const { origin } = window.location;
  const baseUrl = process.env.EXPO_PUBLIC_API_URL ?? origin;
  return {
    http: { baseUrl },
    tokenStore: createTokenStore(indexedDbStore),
    keyValueStore: indexedDbStore,
    authBrowser: createAuthBrowser(`${origin}/`),
    connectivity: createConnectivity(baseUrl),
    figureStore: createFigureStore(baseUrl),
    files,
    photoPicker,
    printer,
    haptics: silentHaptics,
    orientation: fixedOrientation,
    notifier: createBrowserNotifier(),
    DateTimePicker: BrowserDateTimePicker,
  };
}
