import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns `localizeName({en, zh})`, which picks the current language, or the other if it is empty. */
export function useLocalizedName() {
  const { language } = useTranslation().i18n;
  return useCallback((name) => name?.[language] || name?.en || name?.zh || '', [language]);
}
