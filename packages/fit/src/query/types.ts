export interface QueryTerm {
  type: 'term';
  /** As typed, without quotes or a star. */
  text: string;
  /** Normalised words that must stand next to each other, in this order. */
  words: string[];
  /** Whether the last word may be only the start of a word. */
  prefix: boolean;
}

export type QueryNode =
  QueryTerm | { type: 'and' | 'or'; children: QueryNode[] } | { type: 'not'; child: QueryNode };

/** `node` is null when the text holds nothing to search for. */
export type ParsedQuery =
  { ok: true; node: QueryNode | null } | { ok: false; reason: 'too_long' | 'too_deep'; message: string };

export const MAX_QUERY_LENGTH = 500;
export const MAX_QUERY_DEPTH = 10;
