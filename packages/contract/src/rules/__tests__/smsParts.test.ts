import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countSmsParts, nonGsmCharacters, splitSms } from '../smsParts';

test.each([
  ['a', 0, 0],
  ['a', 160, 1],
  ['a', 161, 2],
  ['a', 200, 2],
  ['a', 306, 2],
  ['a', 307, 3],
  ['€', 80, 1],
  ['€', 81, 2],
  ['€', 153, 3],
  ['ë', 70, 1],
  ['ë', 71, 2],
  ['ë', 135, 3],
  ['🎉', 35, 1],
  ['🎉', 67, 3],
])('%s × %i takes %i parts', (character, times, parts) => {
  expect(countSmsParts(character.repeat(times))).toBe(parts);
});

test('names the characters that force Unicode, and the room left', () => {
  expect(nonGsmCharacters('It’s `é` 🎉')).toEqual(['’', '`', '🎉']);
  expect(splitSms('a'.repeat(200))).toMatchObject({ encoding: 'gsm', units: 200, remaining: 106 });
});

test('parts rejoin to the text, fit, are full and keep pairs whole', () => {
  const textOf = (...units: string[]) =>
    fc.string({ unit: fc.constantFrom(...units), maxLength: 500, size: 'max' });
  fc.assert(
    fc.property(fc.oneof(textOf('a', ' ', '€', '['), textOf('a', '€', 'я', '🎉')), (text) => {
      const { parts, encoding } = splitSms(text);
      const [alone, joined] = encoding === 'gsm' ? [160, 153] : [70, 67];
      expect(parts.join('')).toBe(text);
      parts.forEach((part, index) => {
        const size = (encoding === 'gsm' ? part.replace(/[€[]/g, 'xx') : part).length;
        expect(size).toBeLessThanOrEqual(parts.length === 1 ? alone : joined);
        if (index < parts.length - 1) expect(size).toBeGreaterThanOrEqual(joined - 1);
        expect(part).not.toMatch(/\p{Surrogate}/u);
      });
    }),
    { seed: 4 },
  );
});
