import { translateError } from '@ashore/common/locales/translateError.js';
import { i18n } from './i18n';

/** Returns the text of an ApiError in the current language. */
export function getErrorMessage(error) {
  return translateError(i18n, error);
}

/** Returns the text of one of `error.fields`, whose `reason` is either a code or English text. */
export function getFieldErrorMessage(error, reason) {
  if (i18n.exists(`errors:${reason}`)) return i18n.t(`errors:${reason}`);
  if (error.code === 'invalid_request') return i18n.t('invalidValue', { reason });
  return getErrorMessage({ code: error.code, message: reason });
}
