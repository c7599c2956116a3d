import { describe, expect, it } from 'vitest';
import { FIELDS, OCCUPATIONS, SKILLS } from '..';

const repeated = (terms: string[]) =>
  terms.map((term) => term.toLowerCase()).filter((term, at, all) => all.indexOf(term) !== at);
const skillTerms = SKILLS.flatMap((skill) => [skill.name, ...skill.aliases]);
const everyTerm = [
  ...skillTerms,
  ...FIELDS.flatMap((field) => field.vocabulary),
  ...OCCUPATIONS.flatMap((occupation) => [...occupation.titles, ...occupation.vocabulary]),
];

describe('the lexicon', () => {
  it('gives each skill name and alias one meaning', () => {
    expect(repeated(skillTerms)).toEqual([]);
  });

  it('gives each title to one occupation', () => {
    expect(repeated(OCCUPATIONS.flatMap((occupation) => occupation.titles))).toEqual([]);
  });

  it('names only declared skills as core', () => {
    const declared = new Set(SKILLS.map((skill) => skill.name));
    expect(OCCUPATIONS.flatMap(({ core }) => core).filter((name) => !declared.has(name))).toEqual([]);
  });

  it('describes every occupation fully, without repeats', () => {
    const thin = OCCUPATIONS.filter(
      ({ titles, core, vocabulary }) =>
        titles.length < 5 || core.length < 8 || vocabulary.length < 35 || repeated(vocabulary).length > 0,
    );
    expect(thin.map(({ name }) => name)).toEqual([]);
  });

  it('has no empty term', () => {
    expect(everyTerm).not.toContain('');
  });

  it('says nothing of age, gender, origin, religion or family status', () => {
    const personal =
      /\b(aged?|young|(fe)?male|gender|native speaker|citizen|nationality|ethnic|religio\w+|married|pregnant)\b/i;
    expect(everyTerm.filter((term) => personal.test(term))).toEqual([]);
  });
});
