import { createDigestReader } from '../match/digest';
import { createTermFinder, termKey, type Hit } from '../match/term-finder';
import { termsOf, type RequirementTerms } from '../requirement';

export interface Assessment {
  /** For each requirement: how many different terms were found, and how many give full credit. */
  found: number[];
  needed: number[];
  credits: number[];
  hits: Hit[];
}

export interface Assessor {
  /** What `Hit.term` points into. */
  terms: { text: string; requirement: number }[];
  assess(codes: Int32Array): Assessment;
}

function termsNeeded(kind: RequirementTerms['kind'], termCount: number): number {
  return kind === 'any' ? 1 : Math.max(1, Math.ceil(termCount / 4));
}

/** The one place that decides credit, for stored digests and for explanations alike. */
export function createAssessor(requirements: readonly RequirementTerms[]): Assessor {
  const distinct = requirements.map((requirement) => {
    const byKey = new Map<string, string>();
    for (const term of termsOf(requirement)) if (!byKey.has(termKey(term))) byKey.set(termKey(term), term);
    return [...byKey.values()];
  });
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
    const needed = requirements.map(({ kind }, index) => termsNeeded(kind, distinct[index]?.length ?? 0));
    const credits = found.map((count, index) => Math.min(1, count / (needed[index] ?? 1)));
    return { found, needed, credits, hits };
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
