import { exactPoints, scoreFit, sum, type ScoreInput } from './score-fit';

export interface Share {
  points: number;
  maxPoints: number;
}

/** Whole numbers close to `exact` that add up to `total`, none above its cap. */
function apportion(exact: readonly number[], total: number, caps: readonly number[]): number[] {
  const parts = exact.map((value, index) => ({ value, cap: caps[index] ?? total, whole: 0 }));
  for (let left = total; left > 0; left--) {
    const open = parts.filter((part) => part.whole < part.cap && part.value > 0);
    const [mostOwed] = open.sort((a, b) => b.value - b.whole - (a.value - a.whole));
    if (mostOwed) mostOwed.whole++;
  }
  return parts.map((part) => part.whole);
}

/**
 * Whole points for each requirement, then for the answers. The points add up to the score and the maxima
 * to 100, and a part earned in full shows its maximum; so equal weights can differ by a point.
 */
export function sharePoints(input: ScoreInput): Share[] {
  const perfect = { ...input, credits: input.weights.map(() => 1), answered: input.asked };
  const exact = exactPoints(input);
  const exactMaxima = exactPoints(perfect);
  const points = apportion(
    exact,
    scoreFit(input),
    exactMaxima.map((most) => Math.ceil(most - 1e-9)),
  );
  const unearned = exactMaxima.map((most, index) =>
    most === exact[index] ? 0 : most - (points[index] ?? 0),
  );
  const missed = apportion(
    unearned.map((gap, index) => (exactMaxima[index] === exact[index] ? 0 : Math.max(gap, 1e-9))),
    scoreFit(perfect) - sum(points),
    exactMaxima.map((most, index) => Math.ceil(most - 1e-9) - (points[index] ?? 0)),
  );
  return points.map((earned, index) => ({ points: earned, maxPoints: earned + (missed[index] ?? 0) }));
}
