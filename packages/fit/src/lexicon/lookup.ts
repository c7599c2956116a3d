import { codesOf } from '../match/digest';
import type { Word } from '../match/read-words';
import { createTermFinder, type TermFinder } from '../match/term-finder';
import { FIELDS, OCCUPATIONS, SKILLS } from './fields';
import { SHARED_SKILLS } from './fields/shared';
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

const SKILL_BY_NAME = new Map(SKILLS.map((skill) => [skill.name, skill]));

export function coreSkills({ core }: Occupation): Skill[] {
  return core.flatMap((name) => SKILL_BY_NAME.get(name) ?? []);
}

export function fieldVocabulary({ field }: Occupation): string[] {
  return FIELDS.find(({ name }) => name === field)?.vocabulary ?? [];
}

/** Any title, core skill or everyday word of an occupation. */
export const findTradeWords: Lookup<Occupation> = createLookup(OCCUPATIONS, (job) => [
  ...job.titles,
  ...job.core,
  ...job.vocabulary,
]);

/** Drops what is found only inside something longer: "nurse" in "veterinary nurse". */
export function outermost<Entry>(found: readonly Found<Entry>[]): Found<Entry>[] {
  return found.filter(
    ({ first, last }) =>
      !found.some(
        (other) => other.first <= first && other.last >= last && other.last - other.first > last - first,
      ),
  );
}

const GENERAL_SKILLS = new Set(SHARED_SKILLS);

/** Whether a skill is at home in any field, as budgeting is. */
export function isGeneral(skill: Skill): boolean {
  return GENERAL_SKILLS.has(skill);
}

export function occupationsInField({ field }: Occupation): Occupation[] {
  return OCCUPATIONS.filter((other) => other.field === field);
}

/** An occupation and then the rest of its field, by how many skills and words they share with it. */
export function closestOccupations(job: Occupation): Occupation[] {
  const own = new Set([...job.core, ...job.vocabulary]);
  const shared = ({ core, vocabulary }: Occupation): number =>
    [...core, ...vocabulary].filter((term) => own.has(term)).length;
  return occupationsInField(job).sort((a, b) => shared(b) - shared(a));
}
