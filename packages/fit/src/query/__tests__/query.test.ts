import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findSnippet, matchesQuery, parseQuery } from '..';

function nodeOf(query: string) {
  const parsed = parseQuery(query);
  if (!parsed.ok || !parsed.node) throw new Error(`Nothing to search for in ${query}`);
  return parsed.node;
}

const CV = 'Zoë led project management in Java and C++ for a nursing home';

describe('search syntax', () => {
  it.each([
    ['zoe java', true],
    ['java AND python', false],
    ['python OR java', true],
    ['python ruby OR java', true],
    ['python (ruby OR java)', false],
    ['java NOT nurses', false],
    ['java -python', true],
    ['NOT (python OR ruby)', true],
    ['“managed project”', false],
    ['"projects managed"', true],
    ['manageme', true],
    ['manageme ', false],
    ['proj* java', true],
    ['"project man', true],
    ['(java OR', true],
    [') java AND NOT', true],
    ['C++', true],
    ['C#', false],
  ])('%j finds the CV: %s', (query, found) => {
    expect(matchesQuery(nodeOf(query), CV)).toBe(found);
  });

  it('has nothing to search for in punctuation', () => {
    expect(parseQuery(' ( "" - * AND')).toEqual({ ok: true, node: null });
  });

  it('names the limit that a search passes', () => {
    expect(parseQuery('a'.repeat(501))).toMatchObject({ ok: false, message: expect.stringContaining('500') });
    expect(parseQuery(`${'('.repeat(11)}a`)).toMatchObject({
      ok: false,
      message: expect.stringContaining('10'),
    });
    expect(parseQuery(`${'('.repeat(10)}a`).ok).toBe(true);
  });

  it('reads any short string, and NOT inverts it', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 10 }), fc.string(), (query, text) => {
        const parsed = parseQuery(query);
        expect(parsed.ok).toBe(true);
        if (!parsed.ok || !parsed.node) return;
        expect(matchesQuery({ type: 'not', child: parsed.node }, text)).toBe(
          !matchesQuery(parsed.node, text),
        );
      }),
      { seed: 5 },
    );
  });
});

describe('findSnippet', () => {
  it('highlights the wanted words where they stand together', () => {
    const snippet = findSnippet(
      `Java\n${'filler '.repeat(40)}Java and SQL, not Go`,
      nodeOf('java sql NOT go'),
    )!;
    expect(snippet.highlights.map(({ start, end }) => snippet.text.slice(start, end))).toEqual([
      'Java',
      'SQL',
    ]);
    expect(snippet.text).toMatch(/^…filler/);
  });

  it('is null when no wanted word is there', () => {
    expect(findSnippet(CV, nodeOf('python'))).toBeNull();
  });
});
