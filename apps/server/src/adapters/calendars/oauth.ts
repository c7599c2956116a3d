import { createHash, randomBytes } from 'node:crypto';
import { z } from 'zod';
import type { Reply } from '../reply';
import {
  CalendarFailure,
  type CalendarConnection,
  type CalendarProvider,
  type CalendarTokens,
} from './calendar';
import { bodyOf, reconnectNeeded, send, unavailable, type Service } from './requests';
import type { OAuthSettings } from './settings';

const REFRESH_MARGIN_MS = 60_000;
const RECONNECT_ERRORS = ['invalid_grant', 'interaction_required', 'consent_required'];

const grantError = z.object({ error: z.string() });
const grant = z.object({
  access_token: z.string(),
  expires_in: z.coerce.number(),
  refresh_token: z.string().optional(),
  scope: z.string().optional(),
});

interface Consent {
  /** Added to the authorisation address. */
  parameters: { scope: string } & Record<string, string>;
  /** Scopes that the member can untick, and without which the connection is useless. */
  mustGrant: string[];
}

export interface OAuthClient {
  flow: Pick<CalendarProvider, 'authorisationUrl' | 'exchangeCode' | 'refresh'>;
  /** Calls the provider's API as the member, refreshing their tokens when needed. */
  call(connection: CalendarConnection, method: string, url: string, json?: object): Promise<Reply>;
}

export function newCodeVerifier(): string {
  return randomBytes(32).toString('base64url');
}

export function createOAuthClient(service: Service, settings: OAuthSettings, consent: Consent): OAuthClient {
  async function requestTokens(form: Record<string, string>): Promise<CalendarTokens> {
    const body = new URLSearchParams({
      ...form,
      client_id: settings.clientId,
      client_secret: settings.clientSecret,
    });
    const reply = await send(service, settings.tokenUrl, { method: 'POST', body });
    const error = grantError.safeParse(reply.body).data?.error ?? '';
    if (RECONNECT_ERRORS.includes(error)) throw reconnectNeeded(service);
    if (error === 'temporarily_unavailable') throw unavailable(service, reply);
    if (error === 'invalid_client') {
      throw new CalendarFailure(
        'refused',
        `${service.name} doesn't accept this server's client id or secret.`,
      );
    }
    const granted = bodyOf(service, reply, grant);
    const refreshToken = granted.refresh_token ?? form.refresh_token;
    // OAuth leaves `scope` out when all that was asked for is granted.
    const scopes = granted.scope?.split(' ') ?? consent.mustGrant;
    if (!refreshToken || !consent.mustGrant.every((scope) => scopes.includes(scope)))
      throw reconnectNeeded(service);
    return {
      accessToken: granted.access_token,
      refreshToken,
      expiresAt: Date.now() + granted.expires_in * 1000,
    };
  }

  const flow: OAuthClient['flow'] = {
    authorisationUrl({ state, redirectUri, codeVerifier }) {
      const query = new URLSearchParams({
        ...consent.parameters,
        client_id: settings.clientId,
        response_type: 'code',
        redirect_uri: redirectUri,
        state,
        code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
        code_challenge_method: 'S256',
      });
      return `${settings.authorisationUrl}?${query}`;
    },
    exchangeCode: ({ code, redirectUri, codeVerifier }) =>
      requestTokens({
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
        code_verifier: codeVerifier,
      }),
    refresh: ({ refreshToken }) =>
      requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }),
  };

  async function call(
    connection: CalendarConnection,
    method: string,
    url: string,
    json?: object,
  ): Promise<Reply> {
    const attempt = (): Promise<Reply> =>
      send(service, url, {
        method,
        headers: {
          authorization: `Bearer ${connection.tokens.accessToken}`,
          ...(json && { 'content-type': 'application/json' }),
        },
        body: json && JSON.stringify(json),
      });

    if (connection.tokens.expiresAt - Date.now() > REFRESH_MARGIN_MS) {
      const reply = await attempt();
      if (reply.status !== 401) return reply;
    }
    connection.tokens = await flow.refresh(connection.tokens);
    await connection.saveTokens(connection.tokens);
    const reply = await attempt();
    if (reply.status === 401) throw reconnectNeeded(service);
    return reply;
  }

  return { flow, call };
}
