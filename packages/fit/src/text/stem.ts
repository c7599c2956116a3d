import { FAMILY_OF } from './word-families';

/**
 * Endings that leave a word's meaning alone, removed in this order. A general stemmer goes too far for
 * skills: to it, Solidity is "solid", an influencer is "influence" and hospitality is "hospital".
 */
const ENDINGS: [RegExp, string][] = [
  [/(..)ie[sd]$/, '$1y'],
  [/([^siu])s$/, '$1'],
  [/^([^aeiou]*[aeiou][^aeiouwxy])(?:ing|ed)$/, '$1e'], // coding, hired
  [/^(.*[aeiouy].*)([bdgmnprt])\2(?:ing|ed)$/, '$1$2'], // planning
  [/^(.*[aeiouy].*[^e])ed$|^(.*[aeiouy].+)ing$/, '$1$2'],
  [/ification$/, 'ify'],
  [/(.{5}[st])ion$/, '$1'],
  [/(.{5})ment$/, '$1'],
  [/(?<!^[^aeiou]*[aeiou][^aeiouwxy])e$/, ''], // but "care" is not "car"
  [/(.{5})at$/, '$1'],
  [/(.{3})ll$/, '$1l'],
];

const CACHE_SIZE = 50_000;
const cache = new Map<string, string>();

function reduce(form: string): string {
  const word = form.replace(/iz(?=e[drs]?$|ing$|ations?$|ational$)/, 'is');
  const family = FAMILY_OF.get(word);
  if (family) return family;
  if (/^[a-z]{3,}\d$/.test(word)) return word.slice(0, -1); // HTML5, Python3
  if (!/^[a-z]{4,}$/.test(word)) return word;
  return ENDINGS.reduce((stem, [ending, rest]) => stem.replace(ending, rest), word);
}

/** The key that all forms of a word share. */
export function stemOf(form: string): string {
  let stem = cache.get(form);
  if (stem === undefined) {
    if (cache.size >= CACHE_SIZE) cache.clear();
    stem = reduce(form);
    cache.set(form, stem);
  }
  return stem;
}
