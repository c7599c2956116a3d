import { LIMITS } from '@hiredeck/contract';
import { unreadable, type CvReading } from './reading';

const MEANINGLESS = /[\p{Co}\p{Cs}\uFFFD]|(?![\s])\p{Cc}/gu;
const INVISIBLE = /[\u00AD\u200B\u2060\uFEFF]/g;
const LIGATURES = /[\uFB00-\uFB06]/g;

export function countLetters(text: string): number {
  return text.replace(/[^\p{L}\p{N}]+/gu, '').length;
}

/** A few private-use characters are icons and bullets. When they outnumber letters, the font has no real alphabet. */
export function isScrambled(text: string): boolean {
  return text.length - text.replace(MEANINGLESS, '').length > countLetters(text);
}

export function cleanText(raw: string): string {
  return raw
    .replace(/\u00AD(?=[\r\n])/g, '-')
    .replace(INVISIBLE, '')
    .replace(MEANINGLESS, ' ')
    .replace(LIGATURES, (ligature) => ligature.normalize('NFKC'))
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Turns what a format gave into text that is safe to store, within the character limit. */
export function readingOf(raw: string, cutShort = false): CvReading {
  // Twice the limit leaves room for the spacing that cleaning removes.
  const considered = raw.slice(0, 2 * LIMITS.cvCharacters);
  if (isScrambled(considered)) return unreadable('scrambled');
  const whole = cleanText(considered);
  const text = whole.slice(0, LIMITS.cvCharacters).replace(/\p{Cs}$/u, '');
  if (countLetters(text) === 0) return unreadable('empty');
  return {
    outcome: 'read',
    text,
    truncated: cutShort || considered.length < raw.length || text.length < whole.length,
  };
}
