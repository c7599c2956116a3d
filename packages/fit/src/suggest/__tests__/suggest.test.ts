import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { explainFit, suggestRequirements, suggestTermsFrom, type JobAd } from '../..';

const NURSE: JobAd = {
  title: 'Senior Staff Nurse - Nights',
  description: `About us
We are a charity known for our marketing and fundraising.
Responsibilities
- Give medication and wound care on a 20-bed ward
Requirements
- Experience with Cerner
- Young, female, Christian, single
- No experience with Excel is needed
Benefits
- Yoga classes and Spanish lessons
Requirements
We hire whatever your race, national origin, disability or military status.`,
};

const labelsOf = (ad: JobAd) => suggestRequirements(ad).map(({ label }) => label);
const scoreOf = (ad: JobAd, cvText: string) =>
  explainFit({
    requirements: suggestRequirements(ad),
    cvText,
    answers: [],
    personal: [],
    answered: 0,
    asked: 0,
  }).score;

describe('suggestRequirements', () => {
  it('gives the role, the stated skills and one wider vocabulary', () => {
    const requirements = suggestRequirements(NURSE);
    expect(requirements[0]).toMatchObject({ label: 'Staff nurse or similar role', weight: 3 });
    expect(labelsOf(NURSE)).toEqual(expect.arrayContaining(['Wound care', 'Cerner']));
    expect(requirements.filter(({ kind }) => kind === 'vocabulary')).toHaveLength(1);
  });

  it('skips benefits, company talk, what is not needed and who someone is', () => {
    expect(JSON.stringify(suggestRequirements(NURSE))).not.toMatch(
      /\b(yoga|spanish|marketing|fundraising|excel|young|female|christian|single|origin|disability|military)\b/i,
    );
  });

  it('passes someone of the occupation and hides someone of another', () => {
    expect(
      scoreOf(NURSE, 'RN on an acute ward. Patient care, care plans, IV therapy, triage, dressing changes.'),
    ).toBeGreaterThanOrEqual(60);
    expect(scoreOf(NURSE, 'Accountant. Month-end close, payroll, Excel, budgets and audits.')).toBeLessThan(
      60,
    );
  });

  it('reads a job that the lexicon lacks from its own text', () => {
    const ad = {
      title: 'Falconer',
      description: 'You must have experience with lure flying, imping and raptor husbandry.',
    };
    expect(labelsOf(ad)).toEqual(
      expect.arrayContaining(['Falconer or similar role', 'Lure flying', 'Imping', 'Raptor husbandry']),
    );
  });

  it('finds headings in an ad that lost its line breaks', () => {
    const description = 'Join us.Requirements:Knowledge of KubernetesBenefits:Free Spanish lessons';
    expect(labelsOf({ title: 'Engineer', description })).toContain('Kubernetes');
    expect(labelsOf({ title: 'Engineer', description })).not.toContain('Spanish');
  });

  it('gives a list that can be saved, whatever the text', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('Nurse', 'Requirements:\n', 'experience with', 'SQL,', 'Chef', '\n'),
    );
    const text = fc.array(piece, { maxLength: 12 }).map((list) => list.join(' '));
    fc.assert(
      fc.property(text, text, (title, description) => {
        const requirements = suggestRequirements({ title, description });
        const texts = requirements.flatMap(({ label, terms }) => [label, ...terms]);
        expect(requirements.length).toBeLessThanOrEqual(13);
        expect(new Set(requirements.map(({ label }) => label.toLowerCase())).size).toBe(requirements.length);
        expect(texts.filter((line) => !/^.{1,120}$/.test(line))).toEqual([]);
      }),
      { seed: 7 },
    );
  });
});

describe('suggestTermsFrom', () => {
  it('offers a related term that several CVs share', () => {
    const cvs = ['Ran K8s and Excel', 'K8s clusters, Excel', 'No experience with K8s. Docker'];
    expect(suggestTermsFrom(cvs, { label: 'Kubernetes', terms: [], kind: 'any' })).toEqual([
      { term: 'K8s', count: 2 },
    ]);
  });
});
