import { AuthRequest } from 'expo-auth-session';
import type { HostedLogin } from '../../network/hostedLogin';

// iOS opens an ephemeral session without a consent alert.
const BROWSER_OPTIONS = { preferEphemeralSession: true };

/** `AuthRequest` creates the PKCE pair and `state`, opens expo-web-browser, and checks `state` on return. */
export function createHostedLogin(pageUrl: string, redirectUri: string): HostedLogin {
  return {
    async requestAuthorization() {
      const request = new AuthRequest({ clientId: 'mangaleya', redirectUri });
      const result = await request.promptAsync({ authorizationEndpoint: pageUrl }, BROWSER_OPTIONS);
      if (result.type === 'error') throw new Error(`sign-in page returned error "${result.error?.code}"`);
      if (result.type !== 'success') return null;
      return { authorizationCode: result.params.code, codeVerifier: String(request.codeVerifier) };
    },
  };
}
