import { OAuth2Server } from 'oauth2-mock-server';

export const WEB_CLIENT_ID = 'web.apps.example';

/** An OpenID Connect server on loopback that signs ID tokens shaped like Google's. */
export async function startLoopbackIssuer() {
  const server = new OAuth2Server();
  let key = await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  const url = `http://127.0.0.1:${server.address().port}`;
  server.issuer.url = url;

  return {
    url,
    env: { GOOGLE_WEB_CLIENT_ID: WEB_CLIENT_ID, GOOGLE_ISSUER: url },
    idToken: (claims: Record<string, unknown> = {}) =>
      server.issuer.buildToken({
        kid: key.kid,
        scopesOrTransform: (_header, payload) => {
          const person = { sub: '1001', email: 'zoe@example.com', email_verified: true, name: 'Zoë Müller' };
          Object.assign(payload, { aud: WEB_CLIENT_ID }, person, claims);
        },
      }),
    async rotateKey() {
      key = await server.issuer.keys.generate('RS256');
    },
    stop: () => server.stop(),
  };
}
