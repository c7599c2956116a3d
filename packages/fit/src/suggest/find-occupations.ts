import { findTitles, findTradeWords, outermost } from '../lexicon/lookup';
import type { Occupation } from '../lexicon/types';
import { readWords, type Word } from '../match/read-words';
import { termKey } from '../match/spellings';

export interface JobKind {
  /** Best first. A title such as "Cook and cleaner" can name two. */
  occupations: Occupation[];
  /** The lexicon's title that the job's title holds; null when only the description tells the occupation. */
  knownTitle: string | null;
}

const TITLE_WORD_WEIGHT = 5;
const LEAST_EVIDENCE = 3;

/** How much of each occupation's language a text speaks. A word that many occupations share counts less. */
function weighOccupations(words: readonly Word[]): Map<Occupation, number> {
  const usersByTerm = new Map<string, Set<Occupation>>();
  for (const { entry, term } of findTradeWords(words)) {
    const key = termKey(term);
    usersByTerm.set(key, (usersByTerm.get(key) ?? new Set<Occupation>()).add(entry));
  }
  const weights = new Map<Occupation, number>();
  for (const users of usersByTerm.values()) {
    for (const user of users) weights.set(user, (weights.get(user) ?? 0) + 1 / Math.sqrt(users.size));
  }
  return weights;
}

export function findOccupations(title: string, body: string): JobKind {
  const titleWords = readWords(title);
  const weights = weighOccupations([...titleWords, ...readWords(body)]);
  const weightOf = (job: Occupation): number => weights.get(job) ?? 0;
  const strongest = Math.max(0, ...weights.values());
  // One word, such as "architect" in "Cloud data architect", is believed only if the ad bears it out.
  const named = outermost(findTitles(titleWords))
    .filter(
      ({ entry, first, last }) => last > first || titleWords.length === 1 || weightOf(entry) >= strongest / 2,
    )
    .sort((a, b) => weightOf(b.entry) - weightOf(a.entry));
  if (named[0]) {
    return {
      occupations: [...new Set(named.map(({ entry }) => entry))].slice(0, 2),
      knownTitle: named[0].term,
    };
  }
  const inTitle = weighOccupations(titleWords);
  const likelihood = (job: Occupation): number => weightOf(job) + TITLE_WORD_WEIGHT * (inTitle.get(job) ?? 0);
  const likely = [...weights.keys()].filter(
    (job) => weightOf(job) >= LEAST_EVIDENCE || likelihood(job) > TITLE_WORD_WEIGHT,
  );
  return { occupations: likely.sort((a, b) => likelihood(b) - likelihood(a)).slice(0, 1), knownTitle: null };
}
