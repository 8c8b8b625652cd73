import { buildPageUrl } from '@ashore/common/api/hostedPages.js';
import { showErrorToast } from '../components/ui';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';

/** Returns `openHostedPage(path)`, which opens a page of the server in the app's language. */
export function useOpenHostedPage() {
  const { authBrowser, http } = useServices();
  const { language } = usePreferences();
  return (path) =>
    authBrowser.openPage(buildPageUrl(http.baseUrl, path, { language })).catch(showErrorToast);
}
