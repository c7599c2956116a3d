import { tokenise } from '../text/tokenise';
import { MAX_QUERY_DEPTH, MAX_QUERY_LENGTH, type ParsedQuery, type QueryNode, type QueryTerm } from './types';

type Piece = QueryTerm | '(' | ')' | 'AND' | 'OR' | 'NOT';

// Phone keyboards type curly quotes. A minus sign excludes only at the start of a word.
const PIECE = /["“”„]([^"“”„]*)(["“”„]\*?)?|[()]|-(?=[^\s-])|[^\s()"“”„]+/g;
// As prefixes, these would find everyone.
const WHOLE_NAMES = new Set(['IT', 'R', 'C']);

function toTerm(text: string, prefix: boolean): QueryTerm[] {
  const words = tokenise(text).map((token) => token.form);
  return words.length > 0 ? [{ type: 'term', text: text.trim(), words, prefix }] : [];
}

function split(query: string): Piece[] {
  return [...query.matchAll(PIECE)].flatMap(({ 0: written, 1: quoted, 2: closing, index }): Piece[] => {
    const beingTyped = index + written.length === query.length && !/\s$/.test(written);
    if (quoted !== undefined) return toTerm(quoted, closing ? closing.endsWith('*') : beingTyped);
    if (written === '(' || written === ')' || written === 'AND' || written === 'OR' || written === 'NOT') {
      return [written];
    }
    if (written === '-') return /[^\s-]/.test(query.charAt(index + 1)) ? ['NOT'] : [];
    const prefix = written.endsWith('*') || (beingTyped && !WHOLE_NAMES.has(query.trim()));
    return toTerm(written.replace(/\*/g, ' '), prefix);
  });
}

function deepestBracket(pieces: readonly Piece[]): number {
  let depth = 0;
  let deepest = 0;
  for (const piece of pieces) {
    if (piece === '(') deepest = Math.max(deepest, ++depth);
    else if (piece === ')' && depth > 0) depth--;
  }
  return deepest;
}

function join(type: 'and' | 'or', children: QueryNode[]): QueryNode | null {
  return children.length > 1 ? { type, children } : (children[0] ?? null);
}

/** Reads up to the closing bracket. Operators with nothing to work on are dropped. */
function readGroup(pieces: Piece[], nested: boolean): QueryNode | null {
  const alternatives: QueryNode[][] = [[]];
  let negate = false;
  for (let piece = pieces.shift(); piece && !(nested && piece === ')'); piece = pieces.shift()) {
    if (piece === 'NOT') {
      negate = !negate;
      continue;
    }
    if (piece === 'OR') alternatives.push([]);
    const node = piece === '(' ? readGroup(pieces, true) : typeof piece === 'string' ? null : piece;
    if (node) alternatives[alternatives.length - 1]?.push(negate ? { type: 'not', child: node } : node);
    negate = false;
  }
  return join(
    'or',
    alternatives.flatMap((all) => join('and', all) ?? []),
  );
}

/** NOT binds tightest, then AND (also a plain space), then OR. Operators are written in capitals. */
export function parseQuery(query: string): ParsedQuery {
  if (query.length > MAX_QUERY_LENGTH) {
    return {
      ok: false,
      reason: 'too_long',
      message: `A search can be up to ${MAX_QUERY_LENGTH} characters long.`,
    };
  }
  const pieces = split(query);
  if (deepestBracket(pieces) > MAX_QUERY_DEPTH) {
    return {
      ok: false,
      reason: 'too_deep',
      message: `A search can have up to ${MAX_QUERY_DEPTH} levels of brackets.`,
    };
  }
  return { ok: true, node: readGroup(pieces, false) };
}
