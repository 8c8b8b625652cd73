// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { catalogues } from './catalogues';

/** Each language under its own name, so that a reader of either can find it. */
export const languageNames = { en: 'English', zh: '中文' };

function collectNamespaces(language) {
  return Object.fromEntries(
    Object.entries(catalogues).map(([namespace, catalogue]) => [namespace, catalogue[language]]),
  );
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: collectNamespaces('en'), zh: collectNamespaces('zh') },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});
