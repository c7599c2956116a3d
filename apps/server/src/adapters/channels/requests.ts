import { Agent, fetch, type RequestInit } from 'undici';
import { isWorthRetrying, readReply, type Reply } from '../reply';
import { ChannelFailure } from './channel';
import { InternalAddress, lookUpPublicOnly, namesInternalIp } from './publicAddress';

export interface Destination {
  name: string;
  allowInternal: boolean;
  timeoutMs: number;
}

const publicOnly = new Agent({ connect: { lookup: lookUpPublicOnly } });

function internalAddressFailure({ name }: Destination): ChannelFailure {
  return new ChannelFailure(
    `${name} has an internal address. Ask whoever runs this server to check it.`,
    false,
  );
}

export async function send(destination: Destination, url: string, init: RequestInit): Promise<Reply> {
  if (!destination.allowInternal && namesInternalIp(url)) throw internalAddressFailure(destination);
  try {
    const response = await fetch(url, {
      ...init,
      redirect: 'manual',
      signal: AbortSignal.timeout(destination.timeoutMs),
      dispatcher: destination.allowInternal ? undefined : publicOnly,
    });
    return await readReply(response);
  } catch (error) {
    if (error instanceof Error && error.cause instanceof InternalAddress)
      throw internalAddressFailure(destination);
    throw new ChannelFailure(`${destination.name} didn't answer.`, true);
  }
}

function reasonFor({ status }: Reply): string {
  if (status < 400) return 'has moved. Ask whoever runs this server to update its address.';
  if (status === 401 || status === 403)
    return 'refused access. Ask whoever runs this server to check its credentials.';
  if (status === 410) return 'no longer takes jobs.';
  if (status === 429) return 'is getting too many requests. Try again in a few minutes.';
  if (status >= 500) return 'is unavailable for now.';
  return `refused the request (HTTP ${status}).`;
}

export function requireSuccess({ name }: Destination, reply: Reply): void {
  if (!reply.ok)
    throw new ChannelFailure(`${name} ${reasonFor(reply)}`, isWorthRetrying(reply), reply.retryAfterSeconds);
}
