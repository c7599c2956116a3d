import { tokenise, type Span, type Token } from '../text/tokenise';
import { wordSet } from '../text/word-list';
import { isAmbiguous, isUsedAsName } from './ambiguous';
import { AFTER_AND, AFTER_BREAK, EVERYDAY, FLAG_BITS, hashStem, NEGATED } from './codes';
import { findDenials } from './negation';
import { findPersonalDetails } from './personal';

export interface Word extends Token {
  code: number;
}

/** Dropped from texts and terms alike, so "profit and loss" finds "profit & loss". */
export const LINK_WORDS = wordSet('a an the and or of for to in on at by with as from all my our their its');
const BREAK = /[,;:!?()|•·*\t]|\.\s|\n\s*[-\n]|\s[-–—]\s| {3}/;

function coverage(text: string, spans: readonly Span[]): (token: Token) => boolean {
  if (spans.length === 0) return () => false;
  const covered = new Uint8Array(text.length);
  for (const { start, end } of spans) covered.fill(1, start, end);
  return ({ start }) => covered[start] === 1;
}

/** The words of a text that can count towards a score. */
export function readWords(text: string, personal: readonly string[] = []): Word[] {
  const tokens = tokenise(text);
  const isPersonal = coverage(text, findPersonalDetails(text, tokens, personal));
  const isDenied = coverage(text, findDenials(text));
  const words: Word[] = [];
  let flags = AFTER_BREAK;
  let previousEnd = 0;
  for (const token of tokens) {
    const { form, stem, start, end } = token;
    const gap = text.slice(previousEnd, start);
    previousEnd = end;
    if (gap !== ' ' && BREAK.test(gap)) flags |= AFTER_BREAK;
    if (isPersonal(token)) {
      flags |= AFTER_BREAK;
    } else if (LINK_WORDS.has(form)) {
      if (form === 'and' || form === 'or') flags |= AFTER_AND;
    } else {
      if (isDenied(token)) flags |= NEGATED;
      if (isAmbiguous(form) && !isUsedAsName(text, token)) flags |= EVERYDAY;
      words.push({ form, stem, start, end, code: (hashStem(stem) << FLAG_BITS) | flags });
      flags = 0;
    }
  }
  return words;
}
