/**
 * Translates `error.code`. An unknown code shows the server's own `message`; an error without a
 * code is a defect whose message is not meant for users.
 */
export function translateError(i18n, error) {
  if (!error?.code) {
    return i18n.t('errors:unknown');
  }
  const key = `errors:${error.code}`;
  return i18n.exists(key) ? i18n.t(key) : error.message || i18n.t('errors:unknown');
}
