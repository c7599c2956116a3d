import type { IncomingHttpHeaders } from 'node:http';
import { HEADERS, SAMPLE_SIGN_IN } from '@hiredeck/contract';
import type { Identity } from '../../adapters/sign-in/identity';
import { LOOPBACK_HOSTS } from '../../platform/config';
import type { PublicReading } from '../../platform/module';
import { forbidden, unauthorized, unavailable } from '../../platform/refusal';
import { isSameSecret } from '../../platform/signing';

const PROXY_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.*)$/;

function isFromThisMachine(headers: IncomingHttpHeaders): boolean {
  const isLocal = (url: string): boolean => LOOPBACK_HOSTS.includes(URL.parse(url)?.hostname ?? '');
  return (
    isLocal(`http://${headers.host ?? ''}`) &&
    (headers.origin === undefined || isLocal(headers.origin)) &&
    !Object.keys(headers).some((name) => PROXY_HEADER.test(name))
  );
}

/** The stand-in believes any address, so it serves only this machine or whoever holds the local secret. */
function guardStandIn({ runtime, headers }: PublicReading): void {
  const { localSecret } = runtime.config;
  if (localSecret) {
    if (isSameSecret(headers[HEADERS.localSecret]?.toString() ?? '', localSecret)) return;
    throw forbidden('Enter the secret that "npm run phone" printed.', 'local_secret_needed');
  }
  if (!isFromThisMachine(headers)) {
    throw forbidden("Local mode signs people in only from the server's own machine.", 'not_local');
  }
}

export function isSampleAddress(address: string): boolean {
  return Object.values<string>(SAMPLE_SIGN_IN).includes(address);
}

export async function identify(ctx: PublicReading, idToken: string): Promise<Identity> {
  const { google, standInSignIn } = ctx.runtime.adapters;
  const verifier = standInSignIn && (!google || isSampleAddress(idToken)) ? standInSignIn : google;
  if (verifier === standInSignIn) guardStandIn(ctx);
  const identity = await verifier?.verify(idToken).catch(() => {
    throw unavailable("Google can't be reached to check your sign-in. Try again in a moment.");
  });
  if (!identity) throw unauthorized("Google didn't confirm that sign-in. Try again.");
  return identity;
}
