import { asNewJob, notYetListed, splitTerms } from '../jobValues';

const sql = { label: 'SQL', terms: ['sql'], weight: 2, must_have: false, kind: 'any' as const };

test('a new job leaves out an empty list of requirements, and keeps a typed one', () => {
  expect(asNewJob({ title: 'Analyst', requirements: [] })).toStrictEqual({ title: 'Analyst' });
  expect(asNewJob({ title: 'Analyst', requirements: [sql] }).requirements).toEqual([sql]);
});

test('terms are split at commas and line ends, without blanks', () => {
  expect(splitTerms(' C++, power bi,,\nSQL, ')).toEqual(['C++', 'power bi', 'SQL']);
});

test('a suggestion does not repeat a listed requirement', () => {
  const excel = { ...sql, label: 'Excel' };
  expect(notYetListed([sql, excel], [{ label: 'sql ' }])).toEqual([excel]);
});
