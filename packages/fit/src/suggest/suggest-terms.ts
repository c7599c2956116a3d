import { OCCUPATIONS } from '../lexicon/fields';
import { findSkills, findTitles } from '../lexicon/lookup';
import { readWords } from '../match/read-words';
import { termKey } from '../match/term-finder';
import { termsOf, type RequirementTerms } from '../requirement';

export interface SharedTerm {
  term: string;
  /** How many of the texts have it. */
  count: number;
}

const MAX_TERMS = 5;

/** Terms related to a requirement that several of the texts share and that it lacks, most shared first. */
export function suggestTermsFrom(texts: readonly string[], requirement: RequirementTerms): SharedTerm[] {
  const own = readWords(termsOf(requirement).join('; '));
  const ownKeys = new Set(termsOf(requirement).map(termKey));
  const names = new Set(findSkills(own).map(({ entry }) => entry.name));
  const roles = new Set(findTitles(own).map(({ entry }) => entry));
  const related = new Set(
    OCCUPATIONS.filter((job) => roles.has(job) || job.core.some((name) => names.has(name))).flatMap(
      ({ core }) => core,
    ),
  );
  const counts = new Map<string, number>();
  for (const text of texts) {
    const found = findSkills(readWords(text)).filter(
      ({ entry, negated }) => !negated && related.has(entry.name),
    );
    for (const term of new Set(found.map((skill) => skill.term)))
      counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return Array.from(counts, ([term, count]) => ({ term, count }))
    .filter(({ term, count }) => count >= 2 && !ownKeys.has(termKey(term)))
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_TERMS);
}
