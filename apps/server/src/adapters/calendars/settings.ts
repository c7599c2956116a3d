import { z } from 'zod';
import { StartupProblem } from '../../platform/startupProblem';
import { baseAddress, parseEnvironment, type Environment } from '../environment';

export interface OAuthSettings {
  clientId: string;
  clientSecret: string;
  authorisationUrl: string;
  tokenUrl: string;
  apiUrl: string;
}

export interface GoogleCalendarSettings extends OAuthSettings {
  revokeUrl: string;
}

/** A provider is null while it is not set up. */
export interface CalendarSettings {
  google: GoogleCalendarSettings | null;
  microsoft: OAuthSettings | null;
}

const variables = z.object({
  GOOGLE_CALENDAR_CLIENT_ID: z.string().optional(),
  GOOGLE_CALENDAR_CLIENT_SECRET: z.string().optional(),
  GOOGLE_CALENDAR_AUTH_URL: baseAddress.default('https://accounts.google.com/o/oauth2/v2/auth'),
  GOOGLE_CALENDAR_OAUTH_URL: baseAddress.default('https://oauth2.googleapis.com'),
  GOOGLE_CALENDAR_API_URL: baseAddress.default('https://www.googleapis.com/calendar/v3'),
  MICROSOFT_CLIENT_ID: z.string().optional(),
  MICROSOFT_CLIENT_SECRET: z.string().optional(),
  MICROSOFT_TENANT: z
    .string()
    .regex(/^[\w.-]+$/, 'must be a tenant id or domain')
    .default('common'),
  MICROSOFT_LOGIN_URL: baseAddress.default('https://login.microsoftonline.com'),
  MICROSOFT_GRAPH_URL: baseAddress.default('https://graph.microsoft.com/v1.0'),
});

function credentials(
  given: z.infer<typeof variables>,
  prefix: 'GOOGLE_CALENDAR' | 'MICROSOFT',
): Pick<OAuthSettings, 'clientId' | 'clientSecret'> | null {
  const clientId = given[`${prefix}_CLIENT_ID`];
  const clientSecret = given[`${prefix}_CLIENT_SECRET`];
  if (clientId && clientSecret) return { clientId, clientSecret };
  if (!clientId && !clientSecret) return null;
  const [set, missing] = clientId ? ['ID', 'SECRET'] : ['SECRET', 'ID'];
  throw new StartupProblem(`${prefix}_CLIENT_${set} is set, so set ${prefix}_CLIENT_${missing} too.`);
}

export function readCalendarSettings(env: Environment): CalendarSettings {
  const given = parseEnvironment(variables, env);
  const google = credentials(given, 'GOOGLE_CALENDAR');
  const microsoft = credentials(given, 'MICROSOFT');
  const microsoftOAuthUrl = `${given.MICROSOFT_LOGIN_URL}/${given.MICROSOFT_TENANT}/oauth2/v2.0`;
  return {
    google: google && {
      ...google,
      authorisationUrl: given.GOOGLE_CALENDAR_AUTH_URL,
      tokenUrl: `${given.GOOGLE_CALENDAR_OAUTH_URL}/token`,
      revokeUrl: `${given.GOOGLE_CALENDAR_OAUTH_URL}/revoke`,
      apiUrl: given.GOOGLE_CALENDAR_API_URL,
    },
    microsoft: microsoft && {
      ...microsoft,
      authorisationUrl: `${microsoftOAuthUrl}/authorize`,
      tokenUrl: `${microsoftOAuthUrl}/token`,
      apiUrl: given.MICROSOFT_GRAPH_URL,
    },
  };
}
