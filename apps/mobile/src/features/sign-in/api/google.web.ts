import type { ServerInfo } from '@hiredeck/contract';
import { AuthRequest, fetchDiscoveryAsync, Prompt, ResponseType } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { newId } from '@/api';

// In Google's pop-up, this hands the answer to the window that opened it.
maybeCompleteAuthSession();

const GOOGLE_AUTHORIZATION = 'https://accounts.google.com/o/oauth2/v2/auth';

/** Asks Google who this is. Resolves to nothing if the user backs out. */
export async function requestGoogleIdToken(
  google: NonNullable<ServerInfo['google']>,
): Promise<string | undefined> {
  const request = new AuthRequest({
    clientId: google.web_client_id,
    redirectUri: `${window.location.origin}/app/sign-in`,
    responseType: ResponseType.IdToken,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    usePKCE: false,
    extraParams: { nonce: newId() },
  });
  // Browsers block a pop-up that opens long after the tap, so Google's own address isn't looked up.
  const discovery = GOOGLE_AUTHORIZATION.startsWith(`${google.issuer}/`)
    ? { authorizationEndpoint: GOOGLE_AUTHORIZATION }
    : await fetchDiscoveryAsync(google.issuer);
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') throw new Error('Google refused.');
  return result.type === 'success' ? result.params.id_token : undefined;
}
