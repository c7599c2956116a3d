import { exactPoints, roundHalfUp, scoreFit, sum, type ScoreInput } from './score-fit';

export interface Share {
  points: number;
  maxPoints: number;
}

/** Hands out `total` whole points, each to the part owed the most. A part that is null gets none. */
function apportion(owed: readonly (number | null)[], total: number): number[] {
  const parts = owed.map((due) => ({ due: due ?? -Infinity, whole: 0 }));
  for (let left = total; left > 0 && parts.length > 0; left--) {
    parts.reduce((a, b) => (b.due - b.whole > a.due - a.whole ? b : a)).whole++;
  }
  return parts.map(({ whole }) => whole);
}

/**
 * Whole points for each requirement, then for the answers. The points add up to the score and the maxima
 * to 100, and a part earned in full shows its maximum; so equal weights can differ by a point.
 */
export function sharePoints(input: ScoreInput): Share[] {
  const earned = exactPoints(input);
  const most = exactPoints({ ...input, credits: input.weights.map(() => 1), answered: input.asked });
  const answers = { points: roundHalfUp(earned.pop() ?? 0), maxPoints: most.pop() ?? 0 };
  const points = apportion(
    earned.map((exact) => exact || null),
    scoreFit(input) - answers.points,
  );
  const missed = apportion(
    most.map((exact, index) => (exact === earned[index] ? null : exact - (points[index] ?? 0))),
    roundHalfUp(sum(most)) - sum(points),
  );
  return [
    ...points.map((whole, index) => ({ points: whole, maxPoints: whole + (missed[index] ?? 0) })),
    answers,
  ];
}
