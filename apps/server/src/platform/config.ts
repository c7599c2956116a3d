import { resolve } from 'node:path';
import { z } from 'zod';
import { parseEnvironment, type Environment } from '../adapters/environment';
import { readAdapterSettings, type AdapterSettings } from '../adapters/settings';
import { StartupProblem } from './startupProblem';

export type Mode = 'local' | 'production';

export const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1', '[::1]'];

const count = z.coerce.number().int().min(1);

const variables = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4300),
  HOST: z.string().optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'expected postgres://user@host/database' })
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'expected an address such as https://hiring.example.com' })
    .refine((url) => URL.parse(url)?.pathname === '/', 'expected an address without a path')
    .transform((url) => new URL(url).origin)
    .optional(),
  LOCAL_SECRET: z.string().min(8).optional(),
  SIGN_UP_DOMAINS: z
    .string()
    .transform((list) =>
      list
        .toLowerCase()
        .split(/[\s,@]+/)
        .filter(Boolean),
    )
    .optional(),
  TRUSTED_PROXIES: z.string().default('loopback'),
  SIGN_INS_PER_MINUTE: count.default(300),
  PAGE_REQUESTS_PER_MINUTE: count.default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
});

export interface Config {
  mode: Mode;
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  publicUrl?: string;
  localSecret?: string;
  signUpDomains?: string[];
  trustedProxies: string;
  signInsPerMinute: number;
  pageRequestsPerMinute: number;
  logLevel: string;
  adapters: AdapterSettings;
}

export function readConfig(env: Environment): Config {
  try {
    return checked(parseEnvironment(variables, env), readAdapterSettings(env));
  } catch (error) {
    throw new StartupProblem(error instanceof Error ? error.message : String(error));
  }
}

function checked(given: z.output<typeof variables>, adapters: AdapterSettings): Config {
  const mode = given.PUBLIC_URL ? 'production' : 'local';
  const host = given.HOST ?? (mode === 'local' ? '127.0.0.1' : '0.0.0.0');
  if (mode === 'production' && !adapters.signIn) {
    throw new Error(
      'PUBLIC_URL is set, so set GOOGLE_WEB_CLIENT_ID too: a live server has no other way to sign in.',
    );
  }
  if (mode === 'local' && !LOOPBACK_HOSTS.includes(host) && !given.LOCAL_SECRET) {
    throw new Error(
      `HOST is ${host}, but local mode lets anyone sign in. Set PUBLIC_URL to go live, or use "npm run phone".`,
    );
  }
  return {
    mode,
    host,
    port: given.PORT,
    dataDir: resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    publicUrl: given.PUBLIC_URL,
    localSecret: given.LOCAL_SECRET,
    signUpDomains: given.SIGN_UP_DOMAINS,
    trustedProxies: given.TRUSTED_PROXIES,
    signInsPerMinute: given.SIGN_INS_PER_MINUTE,
    pageRequestsPerMinute: given.PAGE_REQUESTS_PER_MINUTE,
    logLevel: given.LOG_LEVEL ?? (mode === 'local' ? 'warn' : 'info'),
    adapters,
  };
}
