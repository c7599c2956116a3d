import { stemOf } from '../text/stem';
import { tokenise } from '../text/tokenise';
import { isAmbiguous } from './ambiguous';
import { AFTER_BREAK, EVERYDAY, FLAG_BITS, hashStem, NEGATED } from './codes';
import { isProtectedTerm } from './personal';
import { LINK_WORDS } from './read-words';

export interface Hit {
  /** The index of the term, and of its first and last word in the codes. */
  term: number;
  first: number;
  last: number;
  negated: boolean;
}

export type TermFinder = (codes: Int32Array) => Hit[];

interface Pattern {
  term: number;
  rest: number[];
  /** Flags that rule out the first word. */
  refused: number;
}

function formsOf(term: string): string[] {
  return tokenise(term)
    .map((token) => token.form)
    .filter((form) => !LINK_WORDS.has(form));
}

/** Terms with the same key are forms of each other: "Budgets" and "budgeting". */
export function termKey(term: string): string {
  return formsOf(term).map(stemOf).join(' ');
}

/** The word sequences that stand for a term. */
function spellingsOf(term: string): string[][] {
  const forms = formsOf(term);
  if (forms.length === 0 || isProtectedTerm(term)) return [];
  const closedUp = forms.slice(1).map((form, at) => forms.toSpliced(at, 2, `${forms[at]}${form}`)); // healthcare
  const spellings = [forms, ...closedUp];
  if (/^[A-Z][a-z]{2,}[A-Z][a-z]{2,}$/.test(term)) spellings.push(formsOf(term.replace(/\B(?=[A-Z])/, ' '))); // Power Point
  return spellings;
}

const FILTER_MASK = 0xffff;

/** Finds every term in one pass over a text's codes. */
export function createTermFinder(terms: readonly string[]): TermFinder {
  const patternsByFirst = new Map<number, Pattern[]>();
  // Most words start no term, and this says so faster than the map.
  const mayStart = new Uint8Array(FILTER_MASK + 1);
  terms.forEach((text, term) => {
    for (const forms of spellingsOf(text)) {
      const [first = 0, ...rest] = forms.map((form) => hashStem(stemOf(form)));
      const refused = isAmbiguous(forms[0] ?? '') && (rest.length === 0 || forms[0] === 'it') ? EVERYDAY : 0;
      patternsByFirst.set(first, [...(patternsByFirst.get(first) ?? []), { term, rest, refused }]);
      mayStart[first & FILTER_MASK] = 1;
    }
  });

  return (codes) => {
    const hits: Hit[] = [];
    for (let first = 0; first < codes.length; first++) {
      const code = codes[first] ?? 0;
      if (!mayStart[(code >>> FLAG_BITS) & FILTER_MASK]) continue;
      for (const { term, rest, refused } of patternsByFirst.get(code >>> FLAG_BITS) ?? []) {
        if (code & refused) continue;
        const follows = rest.every((hash, offset) => {
          const next = codes[first + 1 + offset] ?? AFTER_BREAK;
          return next >>> FLAG_BITS === hash && !(next & AFTER_BREAK);
        });
        if (follows) hits.push({ term, first, last: first + rest.length, negated: (code & NEGATED) !== 0 });
      }
    }
    return hits;
  };
}
