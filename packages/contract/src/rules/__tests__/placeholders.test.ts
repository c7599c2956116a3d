import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  PLACEHOLDERS,
  renderPlaceholders,
  unfilledPlaceholders,
  unknownPlaceholders,
  usedPlaceholders,
} from '../placeholders';

test('fills values, and falls back where one is blank or missing', () => {
  const text = 'Hi {first_name|there}, { job_title } at {company | us}{sender}.';
  const values = { first_name: '  ', job_title: 'Nurse', company: null };
  expect(renderPlaceholders(text, values)).toBe('Hi there, Nurse at us.');
  expect(usedPlaceholders(text)).toEqual(['first_name', 'job_title', 'company', 'sender']);
  expect(unfilledPlaceholders(text, values)).toEqual(['sender']);
});

test('lists slips once and leaves them as written', () => {
  const slips = ['{first name}', '{{first_name}}', '{First_Name}', '{constructor}', '{pay|good}'];
  const text = `${slips.join(' ')} {first name} {} {1, 2} :-{`;
  expect(unknownPlaceholders(text)).toEqual(slips);
  expect(renderPlaceholders(text, { first_name: 'Ada' })).toBe(text);
});

test('a value arrives exactly, whatever it holds', () => {
  const value = fc.string({ unit: fc.constantFrom('{company}', '$&', '$1', '{', '}', '|', 'é') });
  fc.assert(
    fc.property(fc.constantFrom(...PLACEHOLDERS), value, (name, text) => {
      expect(renderPlaceholders(`<{${name}}>`, { company: 'X', [name]: text })).toBe(`<${text}>`);
    }),
    { seed: 4 },
  );
});

test('text that uses no placeholder is unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'{}| a_\n') }), (text) => {
      expect(renderPlaceholders(text, { first_name: 'Ada' })).toBe(text);
    }),
    { seed: 4 },
  );
});
