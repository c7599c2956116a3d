/**
 * Scoring reads each word as one 32-bit code: a hash of its stem above four flags.
 * Raise DIGEST_VERSION with any change to the codes that a text gets, so that stored digests are remade.
 */
export const DIGEST_VERSION = 2;

/** Punctuation stands before the word, so no phrase runs into it. */
export const AFTER_BREAK = 1;
export const NEGATED = 2;
/** An ambiguous name in its everyday sense: "go" in "ready to go". */
export const EVERYDAY = 4;
/** "And" or "or" stands before it: "React and native apps" is not "React Native". */
export const AFTER_AND = 8;
export const FLAG_BITS = 4;

/** FNV-1a, folded to the bits that the flags leave. */
export function hashStem(stem: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < stem.length; index++)
    hash = Math.imul(hash ^ stem.charCodeAt(index), 0x01000193);
  return ((hash >>> 28) ^ hash) & 0x0fffffff;
}
