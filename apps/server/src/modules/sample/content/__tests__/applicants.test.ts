import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { makeApplicant, makeSampleApplicants, SAMPLE_JOBS, seededRandom } from '..';

const applicants = makeSampleApplicants(1);

describe('sample applicants', () => {
  it('depend only on the seed', () => {
    expect(makeSampleApplicants(1)).toEqual(applicants);
    expect(makeSampleApplicants(2)).not.toEqual(applicants);
  });

  it('are 150 different people who applied within 35 days', () => {
    const phones = applicants.flatMap(({ phone }) => phone ?? []);
    expect(new Set(applicants.map(({ email }) => email)).size).toBe(150);
    expect(new Set(phones).size).toBe(phones.length);
    expect(applicants.filter(({ daysAgo }) => daysAgo < 0 || daysAgo >= 35)).toEqual([]);
  });

  it('give every job all four kinds of applicant and someone without a CV', () => {
    SAMPLE_JOBS.forEach((_, position) => {
      const own = applicants.filter(({ jobIndex }) => jobIndex === position);
      expect(new Set(own.map(({ closeness }) => closeness)).size).toBe(4);
      expect(own.some(({ cv_text }) => cv_text === null)).toBe(true);
    });
  });

  it('answer all, some or none of the questions', () => {
    const efforts = applicants.map(({ answers }) =>
      answers.every(Boolean) ? 'all' : answers.some(Boolean) ? 'some' : 'none',
    );
    expect(new Set(efforts)).toEqual(new Set(['all', 'some', 'none']));
  });
});

describe('a simulated applicant', () => {
  it('has unreachable contact details, a finished CV and answers that suit the questions', () => {
    fc.assert(
      fc.property(fc.integer(), fc.nat(SAMPLE_JOBS.length - 1), (seed, jobIndex) => {
        const { email, phone, cv_text, answers, last_name } = makeApplicant(seededRandom(seed), jobIndex);
        const { questions } = SAMPLE_JOBS[jobIndex]!;
        expect(email).toMatch(/^[a-z]+\.[a-z]+\d+@example\.com$/);
        if (phone) expect(phone).toMatch(/^\+1\d{3}55501\d\d$/);
        expect(cv_text).toContain(last_name);
        expect(cv_text).not.toMatch(/undefined|[{}]/);
        expect(cv_text!.length).toBeGreaterThan(900);
        expect(cv_text!.length).toBeLessThan(3000);
        expect(answers).toHaveLength(questions.length);
        questions.forEach(({ type }, position) => {
          if (type === 'yes_no') expect(['yes', 'no', null]).toContain(answers[position]);
        });
      }),
      { seed: 7, numRuns: 200 },
    );
  });

  it('cannot apply to a job that does not exist', () => {
    expect(() => makeApplicant(seededRandom(1), SAMPLE_JOBS.length)).toThrow('no sample job');
  });
});
