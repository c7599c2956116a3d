import { z } from 'zod';

const E164 = /^\+[1-9]\d{6,14}$/;
const NATIONAL = /^\d{6,15}$/;

export const PHONE_HINT = 'Enter a phone number such as +44 7700 900123.';

/** Only the shape is checked: number plans change, and libraries that know them refuse real numbers. */
export function isE164(phone: string): boolean {
  return E164.test(phone);
}

/** Drops what people type between digits, with the "(0)" that some put after a country code. */
export function compactPhone(typed: string): string {
  return typed.replace(/^(\s*\+\d{1,3})\s*\(0\)/, '$1').replace(/[\s().\-/\u2010-\u2015\u202a-\u202e]/g, '');
}

/** An international number, or a national one that the server completes with the workspace's country. */
export const phoneNumber = z
  .string()
  .max(40, PHONE_HINT)
  .overwrite(compactPhone)
  .refine((phone) => isE164(phone) || NATIONAL.test(phone), PHONE_HINT);
