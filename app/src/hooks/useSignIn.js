import { createSession } from '@ashore/common/api/accountApi.js';
import { createApiClient } from '@ashore/common/api/client.js';
import { buildPageUrl } from '@ashore/common/api/hostedPages.js';
import { useState } from 'react';
import { hideToast, showErrorToast } from '../components/ui';
import { useAuth } from '../context/AuthContext';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';

/** Signs in through the hosted page. Every failure shows a toast with Retry. */
export function useSignIn() {
  const { authBrowser, http } = useServices();
  const { language } = usePreferences();
  const { startSession } = useAuth();
  const [isSigningIn, setIsSigningIn] = useState(false);

  function authorize() {
    return authBrowser.authorize((parameters) =>
      buildPageUrl(http.baseUrl, '/auth/sign-in', { ...parameters, language }),
    );
  }

  /** `unusedGrant` is a code that the server has not redeemed or refused; it saves retyping the password. */
  async function runSignIn(unusedGrant) {
    hideToast();
    setIsSigningIn(true);
    let grant = unusedGrant;
    try {
      grant ??= await authorize();
      if (grant) {
        await startSession(await createSession(createApiClient(http), grant));
      }
    } catch (error) {
      const isGrantUsable = error.isTransient && error.status !== 401;
      showErrorToast(error, () => runSignIn(isGrantUsable ? grant : undefined));
    } finally {
      setIsSigningIn(false);
    }
  }

  return { signIn: () => runSignIn(), isSigningIn };
}
