import { codesOf } from '../match/digest';
import type { Word } from '../match/read-words';
import { createTermFinder, type TermFinder } from '../match/term-finder';
import { OCCUPATIONS, SKILLS } from './fields';
import type { Occupation, Skill } from './types';

export interface Found<Entry> {
  entry: Entry;
  term: string;
  /** Indexes of the first and last word. */
  first: number;
  last: number;
  negated: boolean;
}

type Lookup<Entry> = (words: readonly Word[]) => Found<Entry>[];

function createLookup<Entry>(entries: readonly Entry[], termsOf: (entry: Entry) => string[]): Lookup<Entry> {
  const terms = entries.flatMap((entry) => termsOf(entry).map((term) => ({ entry, term })));
  let find: TermFinder | undefined;
  return (words) => {
    find ??= createTermFinder(terms.map(({ term }) => term));
    return find(codesOf(words)).flatMap(({ term, ...place }) =>
      terms[term] ? [{ ...place, ...terms[term] }] : [],
    );
  };
}

export function skillTerms({ name, aliases }: Skill): string[] {
  return [name, ...aliases];
}

export const findSkills: Lookup<Skill> = createLookup(SKILLS, skillTerms);
export const findTitles: Lookup<Occupation> = createLookup(OCCUPATIONS, ({ titles }) => titles);
