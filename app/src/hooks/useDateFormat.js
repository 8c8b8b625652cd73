import { formatLocalizedDate } from '@ashore/common/locales/dateFormats.js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns `formatDate(value, patternName, now?)` for the current language. */
export function useDateFormat() {
  const { language } = useTranslation().i18n;
  return useCallback(
    (value, patternName, now) => formatLocalizedDate(value, patternName, language, now),
    [language],
  );
}
