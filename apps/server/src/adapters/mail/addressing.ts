import { randomBytes } from 'node:crypto';

export function domainOf(address: string): string {
  return address.slice(address.lastIndexOf('@') + 1);
}

/** A Message-ID that stays the same on every attempt to send the record `id`. */
export function messageIdFor(id: string, senderAddress: string): string {
  return `${id}@${domainOf(senderAddress)}`;
}

export function isMessageId(value: string): boolean {
  return /^[!-;=?-~]{1,250}$/.test(value);
}

/** Hex, because mail servers may change an address's case. */
export function newReplyToken(): string {
  return randomBytes(16).toString('hex');
}

export function replyAddressFor(mailbox: string, token: string): string {
  return mailbox.replace('@', () => `+${token}@`);
}

export function replyTokenIn(address: string): string | undefined {
  return /\+([0-9a-f]{32})@/.exec(address)?.[1];
}
