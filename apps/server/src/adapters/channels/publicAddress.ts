import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';

export class InternalAddress extends Error {}

export function isPublicAddress(ip: string): boolean {
  return ipaddr.process(ip).range() === 'unicast';
}

/** An address written as an IP number is connected to without a lookup, so it needs its own check. */
export function namesInternalIp(url: string): boolean {
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  return isIP(host) !== 0 && !isPublicAddress(host);
}

/** Checks the very addresses that the socket will use, so a name can't change between check and use. */
export const lookUpPublicOnly: LookupFunction = (hostname, options, callback) => {
  lookup(hostname, options, (error, found, family) => {
    if (error) return callback(error, found, family);
    const addresses = typeof found === 'string' ? [found] : found.map(({ address }) => address);
    callback(addresses.every(isPublicAddress) ? null : new InternalAddress(), found, family);
  });
};
