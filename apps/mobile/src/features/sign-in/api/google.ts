import type { ServerInfo } from '@hiredeck/contract';
import { isRunningInExpoGo } from 'expo';
import { RequestFailure } from '@/api/RequestFailure';
import { i18n } from '@/i18n/i18n';

/** Asks Google who this is. Resolves to nothing if the user backs out. */
export async function requestGoogleIdToken(
  google: NonNullable<ServerInfo['google']>,
): Promise<string | undefined> {
  if (isRunningInExpoGo()) {
    throw new RequestFailure({ status: 0, code: 'needs_build', message: i18n.t('signIn:googleNeedsBuild') });
  }
  // Loaded only now: the import fails wherever its native half is missing.
  const { GoogleOneTapSignIn, isSuccessResponse } = await import('react-native-nitro-google-signin');
  GoogleOneTapSignIn.configure({
    webClientId: google.web_client_id,
    iosClientId: google.ios_client_id ?? undefined,
  });
  await GoogleOneTapSignIn.checkPlayServices();
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  return isSuccessResponse(response) ? response.data.idToken : undefined;
}
