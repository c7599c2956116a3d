import { createDigestReader } from '../match/digest';
import { distinctTerms } from '../match/spellings';
import { createTermFinder, type Hit } from '../match/term-finder';
import { termsOf, type RequirementTerms } from '../requirement';

export interface Assessment {
  /** For each requirement: how many different terms give full credit. */
  needed: number[];
  credits: number[];
  hits: Hit[];
}

export interface Assessor {
  /** What `Hit.term` points into. */
  terms: { text: string; requirement: number }[];
  assess(codes: Int32Array): Assessment;
}

// Nobody uses all of a trade's words: a third of the list, or twenty of a long one, is typical.
const TYPICAL_SHARE = 1 / 3;
const MOST_NEEDED = 20;

function termsNeeded(kind: RequirementTerms['kind'], termCount: number): number {
  return kind === 'any' ? 1 : Math.min(MOST_NEEDED, Math.max(1, Math.round(termCount * TYPICAL_SHARE)));
}

/** The one place that decides credit, for stored digests and for explanations alike. */
export function createAssessor(requirements: readonly RequirementTerms[]): Assessor {
  const distinct = requirements.map((requirement) => distinctTerms(termsOf(requirement)));
  const needed = requirements.map(({ kind }, index) => termsNeeded(kind, distinct[index]?.length ?? 0));
  const terms = distinct.flatMap((texts, requirement) => texts.map((text) => ({ text, requirement })));
  const find = createTermFinder(terms.map((term) => term.text));
  const seen = new Uint8Array(terms.length);

  function assess(codes: Int32Array): Assessment {
    const hits = find(codes);
    const found = requirements.map(() => 0);
    seen.fill(0);
    for (const { term, negated } of hits) {
      if (negated || seen[term]) continue;
      seen[term] = 1;
      const requirement = terms[term]?.requirement ?? 0;
      found[requirement] = (found[requirement] ?? 0) + 1;
    }
    const credits = found.map((count, index) => Math.min(1, count / (needed[index] ?? 1)));
    return { needed, credits, hits };
  }

  return { terms, assess };
}

/** Prepares a job's requirements once; the result gives a digest's credit, from 0 to 1, for each. */
export function compileRequirements(
  requirements: readonly RequirementTerms[],
): (digest: Uint8Array) => number[] {
  const { assess } = createAssessor(requirements);
  const read = createDigestReader();
  return (digest) => assess(read(digest)).credits;
}
