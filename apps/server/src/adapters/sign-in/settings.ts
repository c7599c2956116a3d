import { z } from 'zod';
import { StartupProblem } from '../../platform/startupProblem';
import { baseAddress, parseEnvironment, type Environment } from '../environment';

export const GOOGLE_ISSUER = 'https://accounts.google.com';

export interface SignInSettings {
  webClientId: string;
  iosClientId: string | null;
  androidClientId: string | null;
  /** Every audience that a token may name. */
  clientIds: string[];
  issuer: string;
}

const variables = z.object({
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
  GOOGLE_ISSUER: baseAddress.optional(),
});

export function readSignInSettings(env: Environment): SignInSettings | null {
  const given = parseEnvironment(variables, env);
  const { GOOGLE_WEB_CLIENT_ID: web, GOOGLE_IOS_CLIENT_ID: ios, GOOGLE_ANDROID_CLIENT_ID: android } = given;
  if (!web) {
    const [other] = Object.keys(given);
    if (!other) return null;
    throw new StartupProblem(
      `${other} is set, so set GOOGLE_WEB_CLIENT_ID too: phones and browsers both sign in with it.`,
    );
  }
  return {
    webClientId: web,
    iosClientId: ios ?? null,
    androidClientId: android ?? null,
    clientIds: [web, ios, android].filter((id) => id !== undefined),
    issuer: given.GOOGLE_ISSUER ?? GOOGLE_ISSUER,
  };
}
