export interface ScoreInput {
  weights: readonly number[];
  credits: readonly number[];
  /** Screening questions answered, and those that the job had when the person applied. */
  answered: number;
  asked: number;
}

const COVERAGE_POINTS = 70;
const ANSWER_POINTS = 30;
// Far above floating-point error, and far below the gap between any two possible scores.
const TOLERANCE = 1e-9;

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + TOLERANCE);
}

/** Unrounded points for each requirement, then for the answers. */
export function exactPoints({ weights, credits, answered, asked }: ScoreInput): number[] {
  const allWeight = sum(weights) || 1;
  const completeness = asked > 0 ? Math.min(1, answered / asked) : 1;
  return [
    ...weights.map((weight, index) => (COVERAGE_POINTS * weight * (credits[index] ?? 0)) / allWeight),
    ANSWER_POINTS * completeness,
  ];
}

/** 70% weighted coverage plus 30% answer completeness, halves rounded up. */
export function scoreFit(input: ScoreInput): number {
  return roundHalfUp(sum(exactPoints(input)));
}
