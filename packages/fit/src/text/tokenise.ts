import { stemOf } from './stem';

export interface Span {
  start: number;
  end: number;
}

export interface Token extends Span {
  /** The word in lower case, without accents. */
  form: string;
  stem: string;
}

const MAX_WORD_LENGTH = 64;
const LETTER = String.raw`[\p{L}\p{N}\p{M}]`;
const WORD_END = `(?!${LETTER})`;
// After these, a hyphen at the end of a line belongs to a compound: "Java-based".
const COMPOUND_TAIL = '(?:based|driven|related|focused|oriented|certified|level|like|ready|specific|powered)';
const LINE_BREAK = String.raw`[-\u00AD\u2010][ \t]*\r?\n[ \t]*(?!${COMPOUND_TAIL}\b)(?=\p{Ll}|Script)`;

const WORD = new RegExp(
  [
    '[A-Za-z][a-z]*(?<!js)(?=[ ,])', // Most words are plain, and end here without the slower tests.
    String.raw`(?:[cCgG]\+\+|[cCfFjJ][#♯]|(?:A|Security|Network|Linux)\+(?!\p{L}))`,
    String.raw`(?:(?<!${LETTER}|\.)|(?<=\b(?:[aA][sS][pP]|[vV][bB]|[aA][dD][oO])))\.[nN][eE][tT]${WORD_END}`,
    String.raw`(?:[A-Z]\.){1,4}[A-Z]${WORD_END}(?![+#])|Ph\.D${WORD_END}`,
    String.raw`(?:[A-Za-z]{1,2}&[A-Za-z]|[aA]/[pPrR]|[gG]/[lL])${WORD_END}`,
    String.raw`[A-Za-z]{3,12}(?=(?:JS|Js|js)${WORD_END})`,
    String.raw`${LETTER}+(?:(?:${LINE_BREAK}|[\u00AD\u200B-\u200D])${LETTER}+){0,8}(?:['’][sStT]${WORD_END})?`,
  ].join('|'),
  'gu',
);

const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '♯': '#',
};

function formOf(written: string): string {
  if (/^[A-Z]{2,}s$/.test(written)) return written.slice(0, -1).toLowerCase(); // RNs, APIs
  if (/^[A-Za-z0-9]+$/.test(written)) return written.toLowerCase();
  return written
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’]s$/, '')
    .replace(/[ßæœøłđı♯]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/(?!^\.net$)[^\p{L}\p{N}+#&]/gu, '');
}

/** The words of a text with their places in it. Search and scoring both read text through this. */
export function tokenise(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: written, index: start } of text.matchAll(WORD)) {
    const form = formOf(written);
    if (form && form.length <= MAX_WORD_LENGTH) {
      tokens.push({ form, stem: stemOf(form), start, end: start + written.length });
    }
  }
  return tokens;
}
