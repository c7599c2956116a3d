import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';

// What the mail and SMS adapters have in common.

export interface SendFailure {
  /** Retry only `temporary`. After `unknown` the recipient may have the message. */
  outcome: 'temporary' | 'permanent' | 'unknown';
  /** For a member to read. It can quote the recipient's address, so don't log it. */
  reason: string;
}

export type SettingsCheck = { ok: true } | { ok: false; problem: string };

/** Told about trouble in the background, in words that hold no personal data. */
export type ProblemListener = (problem: string) => void;

export type Security = 'tls' | 'starttls' | 'none';

export interface Endpoint {
  host: string;
  port: number;
  security: Security;
}

const PORT_HINT = 'must be a port number from 1 to 65535';
export const portNumber = z.coerce.number(PORT_HINT).int(PORT_HINT).min(1, PORT_HINT).max(65_535, PORT_HINT);
export const hostName = z.union(
  [z.hostname(), z.ipv6()],
  'must be a host name alone, without a scheme or port',
);

export function isLoopbackHost(host: string): boolean {
  return /^(localhost|::1|127(\.\d+){3})$/i.test(host);
}

/** False when nothing is given; throws when something is but a needed variable is missing. */
export function isConfigured<Given extends object, Needed extends keyof Given & string>(
  given: Given,
  needed: Needed[],
): given is Given & { [Name in Needed]-?: NonNullable<Given[Name]> } {
  const [first] = Object.keys(given);
  if (!first) return false;
  const missing = needed.filter((name) => given[name] === undefined);
  if (missing.length > 0) throw new Error(`${first} is set, so set ${missing.join(' and ')} too.`);
  return true;
}

export function describeConnectionError(error: unknown, { host, port }: Endpoint): string {
  const { code = '', message = '' } = error as NodeJS.ErrnoException;
  const known: [RegExp, string][] = [
    [/ENOTFOUND|EAI_AGAIN|EDNS/, `The name ${host} could not be found.`],
    [/ECONNREFUSED/, `Nothing is listening at ${host}:${port}. Check the host and port.`],
    [/certificate/i, `The TLS certificate of ${host} is expired, untrusted or for another name.`],
    [/TLS|SSL/, `${host}:${port} did not set up encryption. Check the port and security setting.`],
    [/time.?out|timed.?out/i, `${host}:${port} did not answer in time.`],
  ];
  const found = known.find(([pattern]) => pattern.test(`${code} ${message}`));
  return found?.[1] ?? `The connection to ${host}:${port} was lost.`;
}

/** Waits, but returns at once when `signal` aborts. */
export async function pause(milliseconds: number, signal: AbortSignal): Promise<void> {
  await sleep(milliseconds, undefined, { signal }).catch(() => undefined);
}

const LONGEST_RECONNECT_MS = 60_000;

/** Runs `session` again whenever it ends. The wait doubles while sessions are short-lived. */
export async function keepConnected(
  session: () => Promise<void>,
  firstWaitMs: number,
  signal: AbortSignal,
): Promise<void> {
  let wait = firstWaitMs;
  while (!signal.aborted) {
    const began = performance.now();
    await session();
    if (performance.now() - began > LONGEST_RECONNECT_MS) wait = firstWaitMs;
    await pause(wait, signal);
    wait = Math.min(wait * 2, LONGEST_RECONNECT_MS);
  }
}
