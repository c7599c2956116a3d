import { createHash, randomUUID } from 'node:crypto';

export const CLIENT = { id: 'calendar-client', secret: 'calendar-secret' };

/** The authorisation-code flow with PKCE, in which the member agrees at once. */
export function createLoopbackOAuth({ rotates, isOffline }: { rotates: boolean; isOffline(query): boolean }) {
  const codes = new Map();
  const accessTokens = new Set();
  const refreshTokens = new Set();
  const issue = (tokens) => {
    const token = randomUUID();
    tokens.add(token);
    return token;
  };
  const grant = (withRefreshToken) => ({
    access_token: issue(accessTokens),
    expires_in: 3599,
    refresh_token: withRefreshToken ? issue(refreshTokens) : undefined,
  });

  return {
    authorise({ query }, reply) {
      if (query.client_id !== CLIENT.id || query.code_challenge_method !== 'S256')
        return reply.code(400).send();
      const code = randomUUID();
      codes.set(code, query);
      return reply.redirect(`${query.redirect_uri}?${new URLSearchParams({ code, state: query.state })}`);
    },
    token({ body }, reply) {
      if (body.client_secret !== CLIENT.secret) return reply.code(401).send({ error: 'invalid_client' });
      if (body.grant_type === 'refresh_token' && refreshTokens.has(body.refresh_token))
        return reply.send(grant(rotates));
      const asked = codes.get(body.code);
      codes.delete(body.code);
      const challenge = createHash('sha256')
        .update(body.code_verifier ?? '')
        .digest('base64url');
      if (asked?.code_challenge !== challenge || asked.redirect_uri !== body.redirect_uri) {
        return reply.code(400).send({ error: 'invalid_grant' });
      }
      return reply.send({ ...grant(isOffline(asked)), scope: asked.scope });
    },
    signedIn: {
      async onRequest(request, reply) {
        if (!accessTokens.has(request.headers.authorization?.replace('Bearer ', '')))
          return reply.code(401).send();
      },
    },
    knows: (refreshToken) => refreshTokens.has(refreshToken),
    expireAccessTokens: () => accessTokens.clear(),
    revokeAll() {
      accessTokens.clear();
      refreshTokens.clear();
    },
  };
}

/** Plays the member's browser, and gives the address that the provider sends it back to. */
export async function giveConsent(authorisationUrl: string) {
  const response = await fetch(authorisationUrl, { redirect: 'manual' });
  return new URL(response.headers.get('location')!);
}
