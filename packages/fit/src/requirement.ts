export interface Requirement {
  label: string;
  /** With none, the label is the term. */
  terms: string[];
  /** From 1 to 3. */
  weight: number;
  must_have: boolean;
  /** `any` is met by one of its terms. `vocabulary` earns partial credit for each different term found. */
  kind: 'any' | 'vocabulary';
}

/** What is read of a requirement to match it. */
export type RequirementTerms = Pick<Requirement, 'label' | 'terms' | 'kind'>;

export function termsOf({ label, terms }: RequirementTerms): string[] {
  return terms.length > 0 ? terms : [label];
}
