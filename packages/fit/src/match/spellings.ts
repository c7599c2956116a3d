import { stemOf } from '../text/stem';
import { tokenise } from '../text/tokenise';
import { isProtectedTerm } from './personal';
import { LINK_WORDS } from './read-words';

export interface Spelling {
  forms: string[];
  /** How many other words may stand inside it: "managed large projects". */
  slack: number;
}

const SHORT_FORMS: [string, string][] = [
  ['hr', 'human resources'],
  ['it', 'information technology'],
  ['pr', 'public relations'],
  ['qa', 'quality assurance'],
  ['rep', 'representative'],
  ['vp', 'vice president'],
];
const ACTIVITY =
  /^(?!learning$)(?:.{3,}ing|.{5,}ment|.{5,}[st]ion|analysis|maintenance|design|control|repair|support)$/;
const RANK = /^(?:manager|director|coordinator|supervisor)$/;

function formsOf(term: string): string[] {
  return tokenise(term)
    .map((token) => token.form)
    .filter((form) => !LINK_WORDS.has(form));
}

/** Terms with the same key are forms of each other: "Budgets" and "budgeting". */
export function termKey(term: string): string {
  return formsOf(term).map(stemOf).join(' ');
}

/** The first of each set of terms that are forms of each other. */
export function distinctTerms(terms: readonly string[]): string[] {
  const byKey = new Map<string, string>();
  for (const term of terms) {
    const key = termKey(term);
    if (!byKey.has(key)) byKey.set(key, term);
  }
  return [...byKey.values()];
}

/** Whoever does a thing has done it: "welding" is met by "welder", but not the other way round. */
function doersOf(form: string): string[] {
  const doer = form.replace(/(?<=.{3})ing$|(?<=.{5})e?ment$/, 'er').replace(/(?<=.{5}[st])ion$/, 'or');
  return doer === form ? [] : [doer];
}

function withShortForms(forms: readonly string[]): string[][] {
  const phrase = ` ${forms.join(' ')} `;
  return SHORT_FORMS.flatMap(([short, long]) => [
    phrase.replace(` ${short} `, ` ${long} `),
    phrase.replace(` ${long} `, ` ${short} `),
  ])
    .filter((other) => other !== phrase)
    .map((other) => other.trim().split(' '));
}

/** The word sequences that stand for a term. */
export function spellingsOf(term: string): Spelling[] {
  const forms = formsOf(term);
  const [first, last] = [forms[0], forms.at(-1)];
  if (first === undefined || last === undefined || isProtectedTerm(term)) return [];
  const exact = [
    forms,
    ...forms.slice(1).map((form, at) => forms.toSpliced(at, 2, `${forms[at]}${form}`)), // healthcare
    ...doersOf(last).map((doer) => forms.with(-1, doer)),
    ...withShortForms(forms),
  ];
  if (/^[A-Z][a-z]{2,}[A-Z][a-z]{2,}$/.test(term)) exact.push(formsOf(term.replace(/\B(?=[A-Z])/, ' '))); // Power Point
  if (forms.length > 1 && RANK.test(last)) exact.push([last, ...forms.slice(0, -1)]); // Director of Sales
  const isActivity = forms.length === 2 && (ACTIVITY.test(last) || first.endsWith('ing'));
  const loose = isActivity ? [forms, forms.toReversed()] : [];
  return [
    ...exact.slice(isActivity ? 1 : 0).map((spelling) => ({ forms: spelling, slack: 0 })),
    ...loose.map((spelling) => ({ forms: spelling, slack: 1 })),
  ];
}
