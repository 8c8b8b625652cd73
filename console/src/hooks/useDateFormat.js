import { formatLocalizedDate } from '@ashore/common/locales/dateFormats.js';
import { useTranslation } from 'react-i18next';

/** Returns `formatDate(value, patternName)` for the current language and the browser's time zone. */
export function useDateFormat() {
  const { language } = useTranslation().i18n;
  return (value, patternName) => formatLocalizedDate(value, patternName, language);
}
