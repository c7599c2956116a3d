import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { stemOf } from '../stem';
import { tokenise } from '../tokenise';

describe('tokenise', () => {
  it.each([
    ['C++, C#/.NET.', 'c++ c# .net'],
    ['ASP.NET at example.net', 'asp .net at example net'],
    ['Node.js NodeJS React/Redux', 'node js node js react redux'],
    ["Zoë Müller's ﬁnance R&D", 'zoe muller finance r&d'],
    ['R.N. and RNs', 'rn and rn'],
    ['manage-\nment, Java-\nbased', 'management java based'],
  ])('reads %j', (text, forms) => {
    expect(tokenise(text).map(({ form }) => form)).toEqual(forms.split(' '));
  });

  it('gives ordered places inside any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) =>
        tokenise(text).every(
          ({ start, end }, at, all) => start >= (all[at - 1]?.end ?? 0) && end <= text.length,
        ),
      ),
      { seed: 1 },
    );
  });
});

describe('stemOf', () => {
  it.each([
    'manage managed managing management',
    'nurse nurses nursing',
    'plan plans planned planning',
    'code coded coding',
    'negotiate negotiating negotiations',
    'install installed installation',
    'optimise optimized optimization',
    'process processes processing',
    'policy policies',
    'model modelling modeling',
  ])('joins %s', (words) => {
    expect(new Set(words.split(' ').map(stemOf)).size).toBe(1);
  });

  it.each(['solid solidity', 'hospital hospitality', 'account accounting', 'engine engineer', 'car care'])(
    'parts %s',
    (words) => {
      expect(new Set(words.split(' ').map(stemOf)).size).toBe(2);
    },
  );
});
