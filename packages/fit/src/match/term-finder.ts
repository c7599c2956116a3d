import { stemOf } from '../text/stem';
import { isAmbiguous } from './ambiguous';
import { AFTER_AND, AFTER_BREAK, EVERYDAY, FLAG_BITS, hashStem, NEGATED } from './codes';
import { spellingsOf } from './spellings';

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
  slack: number;
  /** Flags that rule out the first word, and the later ones. */
  refusedFirst: number;
  refusedLater: number;
}

const FILTER_MASK = 0xffff;

/** Where a pattern that starts at `first` ends, or -1. */
function endOf({ rest, slack, refusedLater }: Pattern, codes: Int32Array, first: number): number {
  let at = first;
  for (let matched = 0; matched < rest.length;) {
    const code = codes[++at] ?? AFTER_BREAK;
    if (code & refusedLater) return -1;
    if (code >>> FLAG_BITS === rest[matched]) matched++;
    else if (at - first - matched > slack) return -1;
  }
  return at;
}

/** Finds every term in one pass over a text's codes. */
export function createTermFinder(terms: readonly string[]): TermFinder {
  const patternsByFirst = new Map<number, Pattern[]>();
  // Most words start no term, and this says so faster than the map.
  const mayStart = new Uint8Array(FILTER_MASK + 1);
  terms.forEach((text, term) => {
    const refusedLater = AFTER_BREAK | (/&|\/|\b(?:and|or)\b/i.test(text) ? 0 : AFTER_AND);
    for (const { forms, slack } of spellingsOf(text)) {
      const [first = 0, ...rest] = forms.map((form) => hashStem(stemOf(form)));
      const refusedFirst =
        isAmbiguous(forms[0] ?? '') && (rest.length === 0 || forms[0] === 'it') ? EVERYDAY : 0;
      const patterns = patternsByFirst.get(first) ?? [];
      patterns.push({ term, rest, slack, refusedFirst, refusedLater });
      patternsByFirst.set(first, patterns);
      mayStart[first & FILTER_MASK] = 1;
    }
  });

  return (codes) => {
    const hits: Hit[] = [];
    for (let first = 0; first < codes.length; first++) {
      const code = codes[first] ?? 0;
      if (!mayStart[(code >>> FLAG_BITS) & FILTER_MASK]) continue;
      for (const pattern of patternsByFirst.get(code >>> FLAG_BITS) ?? []) {
        const last = code & pattern.refusedFirst ? -1 : endOf(pattern, codes, first);
        if (last >= 0) hits.push({ term: pattern.term, first, last, negated: (code & NEGATED) !== 0 });
      }
    }
    return hits;
  };
}
