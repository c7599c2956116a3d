import { PGlite } from '@electric-sql/pglite';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import {
  matchesQuery,
  parseQuery,
  toSearchQuery,
  toSearchVector,
  type SearchPart,
  type SearchWeight,
} from '../..';

const database = new PGlite();
afterAll(() => database.close());

async function finds(query: string, content: string | SearchPart[], weights?: SearchWeight[]) {
  const parsed = parseQuery(query);
  if (!parsed.ok || !parsed.node) return null;
  const vector = toSearchVector(typeof content === 'string' ? [{ text: content, weight: 'D' }] : content);
  const { rows } = await database.query<{ found: boolean }>('select $1::tsvector @@ $2::tsquery as found', [
    vector,
    toSearchQuery(parsed.node, weights),
  ]);
  return rows[0]!.found;
}

describe('search in PostgreSQL', () => {
  it.each(['C++', 'C#', '.NET'])('agrees with scoring on %s', async (query) => {
    expect(await finds(query, 'C++, C#/.NET.')).toBe(true);
    expect(await finds(query, 'Vitamin C sales, net revenue')).toBe(false);
  });

  it.each(['manag', 'manageme', 'managed', 'nurs', 'nursin'])('finds %s as it is typed', async (query) => {
    expect(await finds(query, 'Nursing management')).toBe(true);
  });

  it('keeps parts apart', async () => {
    const parts: SearchPart[] = [
      { text: 'Ruby', weight: 'A' },
      { text: 'Baker', weight: 'D' },
    ];
    expect(await finds('"ruby baker"', parts)).toBe(false);
    expect(await finds('ruby', parts, ['A'])).toBe(true);
    expect(await finds('baker', parts, ['A'])).toBe(false);
  });

  it('takes 500,000 characters of different words', async () => {
    const words = (stem: string) =>
      Array.from({ length: 100_000 }, (_, at) => stem + at.toString(36)).join(' ');
    expect(await finds('kubernetes', `${words('w').slice(0, 499_000)} Kubernetes`)).toBe(true);
    expect(await finds('kubernetes', `Kubernetes ${words('語語').slice(0, 499_000)}`)).toBe(true);
  });

  it('agrees with offline matching on any search', async () => {
    const word = fc.oneof(
      fc.constantFrom('java', 'jav', 'managed', 'management', 'C++', "O'Neil", '\\', 'é'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    const piece = fc.oneof(word, fc.constantFrom('AND', 'OR', 'NOT', '(', ')', '"', 'ja*', '-java'));
    const sentence = (part: fc.Arbitrary<string>) =>
      fc.array(part, { maxLength: 9 }).map((list) => list.join(' '));
    await fc.assert(
      fc.asyncProperty(sentence(piece), sentence(word), async (query, text) => {
        const parsed = parseQuery(query);
        expect(await finds(query, text)).toBe(
          parsed.ok && parsed.node ? matchesQuery(parsed.node, text) : null,
        );
      }),
      { seed: 6, numRuns: 400 },
    );
  });
});
