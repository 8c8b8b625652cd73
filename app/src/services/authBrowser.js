import { AuthRequest } from 'expo-auth-session';
import * as WebBrowser from 'expo-web-browser';

/** Opens the server's hosted pages in the system's in-app browser. */
export function createAuthBrowser(redirectUri) {
  return {
    /**
     * Runs the authorization-code flow with PKCE (S256). Rejects with the code `state_mismatch`
     * when the redirect does not carry this request's `state`.
     *
     * @param {(parameters: {redirectUri: string, codeChallenge: string, state: string}) => string} buildUrl
     * @returns {Promise<{code: string, codeVerifier: string} | null>} Null if the user closes the page.
     */
    async authorize(buildUrl) {
      const request = new AuthRequest({ clientId: 'ashore', redirectUri });
      const { codeChallenge, state } = await request.getAuthRequestConfigAsync();
      const url = buildUrl({ redirectUri, codeChallenge, state });
      const result = await request.promptAsync({}, { url });
      if (result.type === 'error') {
        throw result.error;
      }
      if (result.type !== 'success') {
        return null;
      }
      return { code: result.params.code, codeVerifier: request.codeVerifier };
    },

    openPage: (url) => WebBrowser.openBrowserAsync(url),
  };
}
