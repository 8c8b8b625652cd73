import dayjs from 'dayjs';
import 'dayjs/locale/en-gb';
import 'dayjs/locale/zh-cn';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

const languageKey = 'ashore.console.language';
const languageTags = { en: 'en-GB', zh: 'zh-CN' };

/**
 * Each `<language>/<area>.json` is a namespace. The `errors` objects of all areas are merged into
 * the `errors` namespace, which is keyed by the server's error code.
 */
function collectResources() {
  const resources = { en: { errors: {} }, zh: { errors: {} } };
  const files = import.meta.glob('./*/*.json', { eager: true, import: 'default' });
  for (const [path, { errors, ...messages }] of Object.entries(files)) {
    const [, language, area] = path.match(/(\w+)\/(\w+)\.json$/);
    resources[language][area] = messages;
    Object.assign(resources[language].errors, errors);
  }
  return resources;
}

function getInitialLanguage() {
  return localStorage.getItem(languageKey) ?? (navigator.language.startsWith('zh') ? 'zh' : 'en');
}

export const i18n = createInstance();

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = languageTags[language];
  dayjs.locale(languageTags[language].toLowerCase());
});

i18n.use(initReactI18next).init({
  resources: collectResources(),
  lng: getInitialLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});

/** Switches the console's language and keeps the choice in this browser. */
export function setLanguage(language) {
  localStorage.setItem(languageKey, language);
  return i18n.changeLanguage(language);
}
