import { closestOccupations, fieldVocabulary } from '../lexicon/lookup';
import type { Occupation } from '../lexicon/types';
import { NEGATED } from '../match/codes';
import { isProtectedWord } from '../match/personal';
import { readWords } from '../match/read-words';
import { distinctTerms } from '../match/spellings';
import type { Requirement } from '../requirement';
import { capitalise, isTelling } from './ad-wording';
import { askedWording } from './find-mentions';
import { findNeeds, type Need } from './find-needs';
import { findOccupations, type JobKind } from './find-occupations';
import { findPhrases } from './find-phrases';
import { readAd, type Statement } from './read-ad';

export interface JobAd {
  title: string;
  description: string;
}

const MAX_SKILLS = 10;
const RELATED_OCCUPATIONS = 6;
const MAX_AD_WORDS = 40;
const MAX_ROLE_LENGTH = 80;
const RANK_WORDS = /^(?:senior|sr|junior|jr|lead|trainee|young)\b\.? | (?:wanted|level|I{1,3}|IV)\b.*$/gi;

/** Must-haves hide people outright, so that choice is left to the recruiter. */
function suggestion(label: string, terms: readonly string[], weight: number): Requirement {
  return { label, terms: distinctTerms(terms), weight, must_have: false, kind: 'any' };
}

/** The job's own name, without its rank, place or pay. */
function roleIn(title: string): string | null {
  const tokens = findPhrases(title)
    .map((phrase) => phrase.tokens.filter(({ form }) => !isProtectedWord(form)))
    .find((run) => run.some(isTelling));
  const role = tokens?.map(({ start, end }) => title.slice(start, end)).join(' ');
  return role && role.length <= MAX_ROLE_LENGTH ? role.replace(RANK_WORDS, '') : null;
}

function roleRequirements(title: string, { occupations, knownTitle }: JobKind): Requirement[] {
  const [main] = occupations;
  const own = roleIn(title);
  const name = knownTitle ?? own ?? main?.name;
  if (!name) return [];
  const titles = [name, own ?? name, ...occupations.flatMap((job) => job.titles)];
  const role = suggestion(`${capitalise(name)} or similar role`, titles, 3);
  if (!main) return [role];
  const related = closestOccupations(main).slice(0, RELATED_OCCUPATIONS);
  const field = main.field.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase());
  return [
    role,
    suggestion(`Related work in ${field}`, [...titles, ...related.flatMap((job) => job.titles)], 2),
  ];
}

function widerVocabulary(
  statements: readonly Statement[],
  occupations: readonly Occupation[],
  needs: readonly Need[],
): string[] {
  const wordsIn = (...sections: Statement['section'][]): string[] =>
    statements
      .filter(({ section }) => sections.includes(section))
      .flatMap(({ text }) => readWords(text).filter((word) => isTelling(word) && !(word.code & NEGATED)))
      .map(({ form }) => form);
  const adWords = [
    ...wordsIn('required'),
    ...wordsIn('preferred', 'duties'),
    ...(occupations.length > 0 ? [] : wordsIn('other')),
  ];
  return distinctTerms([
    ...occupations.flatMap((job) => [...job.vocabulary, ...job.core, ...fieldVocabulary(job)]),
    ...needs.slice(0, MAX_AD_WORDS).map(({ label }) => label),
    ...statements.flatMap(askedWording).slice(0, MAX_AD_WORDS),
    ...distinctTerms(adWords).slice(0, MAX_AD_WORDS),
  ]);
}

/** Up to twelve requirements for an ad, and then one for the wider vocabulary of its line of work. */
export function suggestRequirements({ title, description }: JobAd): Requirement[] {
  const statements = readAd(description);
  const kind = findOccupations(title, statements.map(({ text }) => text).join(';\n'));
  const needs = findNeeds(title, statements, kind.occupations);
  const vocabulary = widerVocabulary(statements, kind.occupations, needs);
  const wider: Requirement = {
    ...suggestion('Wider vocabulary of the job', vocabulary, 3),
    kind: 'vocabulary',
  };
  return [
    ...roleRequirements(title, kind),
    ...needs.slice(0, MAX_SKILLS).map(({ label, terms }) => suggestion(label, terms, 1)),
    ...(vocabulary.length > 0 ? [wider] : []),
  ];
}
