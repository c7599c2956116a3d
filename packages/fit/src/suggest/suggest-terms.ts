import { OCCUPATIONS } from '../lexicon/fields';
import {
  coreSkills,
  findSkills,
  findTitles,
  isGeneral,
  occupationsInField,
  skillTerms,
} from '../lexicon/lookup';
import { codesOf } from '../match/digest';
import { readWords } from '../match/read-words';
import { distinctTerms, termKey } from '../match/spellings';
import { createTermFinder } from '../match/term-finder';
import { termsOf, type RequirementTerms } from '../requirement';

export interface SharedTerm {
  term: string;
  /** How many of the texts have it. */
  count: number;
}

const MAX_TERMS = 5;

/** Synonyms first, then nearby job titles for a role, or skills of the same kind that go with a skill. */
function relatedTerms(requirement: RequirementTerms): string[] {
  const words = readWords(termsOf(requirement).join('; '));
  const skills = findSkills(words).map(({ entry }) => entry);
  const roles = findTitles(words).map(({ entry }) => entry);
  if (requirement.kind === 'any' && roles.length > skills.length) {
    return [...new Set([...roles, ...roles.flatMap(occupationsInField)])].flatMap(({ titles }) => titles);
  }
  const companions = OCCUPATIONS.filter(({ core, vocabulary }) =>
    skills.some(({ name }) => core.includes(name) || vocabulary.includes(name)),
  )
    .flatMap(coreSkills)
    .filter((other) =>
      skills.some((skill) => skill.kind === other.kind && isGeneral(skill) === isGeneral(other)),
    );
  return [...new Set([...skills, ...companions])].flatMap(skillTerms);
}

/** Terms related to a requirement that it lacks and that several of the texts share, most shared first. */
export function suggestTermsFrom(texts: readonly string[], requirement: RequirementTerms): SharedTerm[] {
  const own = new Set(termsOf(requirement).map(termKey));
  const terms = distinctTerms(relatedTerms(requirement)).filter((term) => !own.has(termKey(term)));
  const find = createTermFinder(terms);
  const foundByText = texts.map(
    (text) => new Set(find(codesOf(readWords(text))).flatMap(({ term, negated }) => (negated ? [] : term))),
  );
  return terms
    .map((term, index) => ({ term, count: foundByText.filter((found) => found.has(index)).length }))
    .filter(({ count }) => count >= 2)
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_TERMS);
}
