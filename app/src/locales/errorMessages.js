import { translateError } from '@ashore/common/locales/translateError.js';
import { i18n } from './i18n';

export function getErrorMessage(error) {
  return translateError(i18n, error);
}
