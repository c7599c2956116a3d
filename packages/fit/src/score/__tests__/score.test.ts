import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compileRequirements, digestApplication, explainFit, scoreFit, type Requirement } from '../..';
import { sum } from '../score-fit';
import { sharePoints } from '../share-points';

const need = (label: string): Requirement => ({ label, terms: [], weight: 1, must_have: false, kind: 'any' });

const scoreInputs = fc
  .tuple(
    fc.array(fc.tuple(fc.integer({ min: 1, max: 3 }), fc.constantFrom(0, 0, 1, 7, 10, 19, 20, 20)), {
      minLength: 1,
      maxLength: 40,
    }),
    fc.nat(7),
    fc.nat(7),
  )
  .map(([rows, answered, skipped]) => ({
    weights: rows.map(([weight]) => weight),
    credits: rows.map(([, twentieths]) => twentieths / 20),
    answered,
    asked: answered + skipped,
  }));

describe('scoreFit', () => {
  it('gives 65 for one of two equal requirements and no questions', () => {
    expect(scoreFit({ weights: [1, 1], credits: [1, 0], answered: 0, asked: 0 })).toBe(65);
  });

  it('agrees with whole-number arithmetic, halves up', () => {
    fc.assert(
      fc.property(scoreInputs, (input) => {
        const [answered, asked] = input.asked === 0 ? [1, 1] : [input.answered, input.asked];
        const met = sum(input.weights.map((weight, at) => weight * Math.round(input.credits[at]! * 20)));
        const all = sum(input.weights) * 20;
        const exact = Math.floor(
          (2 * (70 * met * asked + 30 * answered * all) + all * asked) / (2 * all * asked),
        );
        expect(scoreFit(input)).toBe(exact);
      }),
      { seed: 2, numRuns: 2000 },
    );
  });
});

describe('sharePoints', () => {
  it('adds up to the score, out of 100, with all for what is met and none for what is missing', () => {
    fc.assert(
      fc.property(scoreInputs, (input) => {
        const shares = sharePoints(input);
        expect(sum(shares.map(({ points }) => points))).toBe(scoreFit(input));
        expect(sum(shares.map(({ maxPoints }) => maxPoints))).toBe(100);
        expect(shares.at(-1)!.maxPoints).toBe(30);
        input.credits.forEach((credit, at) => {
          const { points, maxPoints } = shares[at]!;
          expect(points).toBeLessThanOrEqual(maxPoints);
          if (credit === 0 || credit === 1) expect(points).toBe(credit * maxPoints);
        });
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});

describe('explainFit', () => {
  it('quotes the CV and the answers, and says what was denied', () => {
    const { score, requirements, answers } = explainFit({
      requirements: ['Budgeting', 'SQL', 'Kubernetes', 'Java'].map(need),
      cvText: 'Profile\nSet   budgets for a café\nNo experience with Kubernetes',
      answers: ['Yes', 'I write SQL daily'],
      personal: [],
      answered: 2,
      asked: 3,
    });
    expect(score).toBe(55);
    expect(answers).toEqual({ points: 20, maxPoints: 30, answered: 2, asked: 3 });
    expect(requirements).toMatchObject([
      {
        matchedTerms: ['Budgeting'],
        evidence: [{ source: 'cv', text: 'Set budgets for a café', highlights: [{ start: 4, end: 11 }] }],
      },
      { credit: 1, evidence: [{ source: 'answer', answerIndex: 1, text: 'I write SQL daily' }] },
      { points: 0, negated: true, matchedTerms: [], evidence: [{ text: 'No experience with Kubernetes' }] },
      { points: 0, negated: false, evidence: [] },
    ]);
  });

  it('gives the credits of the stored digest, which repeating the CV leaves alone', () => {
    const words = fc.constantFrom(
      'Java',
      'SQL',
      'Go',
      'go',
      'no experience with',
      'managed',
      'projects',
      'and',
      ',',
      '\n',
      'Zoë',
    );
    const texts = fc.array(words, { maxLength: 30 }).map((list) => list.join(' '));
    const requirements = ['Java', 'SQL', 'Project management'].map(need);
    const creditsOf = compileRequirements(requirements);
    fc.assert(
      fc.property(texts, fc.array(texts, { maxLength: 2 }), (cvText, answers) => {
        const application = { cvText, answers, personal: ['Zoë'] };
        const explained = explainFit({ ...application, requirements, answered: 0, asked: 0 });
        const credits = explained.requirements.map(({ credit }) => credit);
        expect(creditsOf(digestApplication(application))).toEqual(credits);
        expect(creditsOf(digestApplication({ ...application, cvText: `${cvText}.\n\n${cvText}` }))).toEqual(
          credits,
        );
      }),
      { seed: 4 },
    );
  });
});
