import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { nameFromEmail, type Identity, type IdentityVerifier } from './identity';
import type { SignInSettings } from './settings';

const TIMEOUT_MS = 5_000;
const CLOCK_SKEW_SECONDS = 300;

type KeySet = ReturnType<typeof createRemoteJWKSet>;

const discovery = z.object({ jwks_uri: z.url() });

const claims = z.object({
  sub: z.string().min(1),
  email: z.string().toLowerCase().includes('@'),
  email_verified: z.boolean().catch(false),
  name: z.string().trim().optional(),
});

export class SignInUnavailable extends Error {
  constructor(issuer: string, cause: unknown) {
    super(`Couldn't fetch the sign-in keys of ${issuer}.`, { cause });
  }
}

async function discoverKeys(issuer: string): Promise<KeySet> {
  const response = await fetch(`${issuer}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const { jwks_uri } = discovery.parse(await response.json());
  return createRemoteJWKSet(new URL(jwks_uri), { timeoutDuration: TIMEOUT_MS });
}

function identityFrom(payload: unknown): Identity | null {
  const { data } = claims.safeParse(payload);
  if (!data) return null;
  const name = data.name || nameFromEmail(data.email);
  return { subject: data.sub, email: data.email, emailVerified: data.email_verified, name };
}

export function createGoogleVerifier({ issuer, clientIds }: SignInSettings): IdentityVerifier {
  let keys: KeySet | undefined;

  async function withKeys<Result>(action: (keySet: KeySet) => Promise<Result>): Promise<Result> {
    try {
      keys ??= await discoverKeys(issuer);
      return await action(keys);
    } catch (error) {
      const tokenNamesNoKey =
        error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys;
      throw tokenNamesNoKey ? error : new SignInUnavailable(issuer, error);
    }
  }

  const keyFor: JWTVerifyGetKey = (header, token) => withKeys((keySet) => keySet(header, token));

  return {
    async verify(idToken) {
      try {
        const { payload } = await jwtVerify(idToken, keyFor, {
          algorithms: ['RS256'],
          // Google writes its issuer both with and without the scheme.
          issuer: [issuer, issuer.replace(/^https?:\/\//, '')],
          audience: clientIds,
          requiredClaims: ['exp'],
          clockTolerance: CLOCK_SKEW_SECONDS,
        });
        return identityFrom(payload);
      } catch (error) {
        if (error instanceof SignInUnavailable) throw error;
        return null;
      }
    },
    check: () => withKeys((keySet) => keySet.reload()),
  };
}
