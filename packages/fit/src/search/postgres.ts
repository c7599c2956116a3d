import type { QueryNode, QueryTerm } from '../query/types';
import { stemOf } from '../text/stem';
import { tokenise } from '../text/tokenise';

export type SearchWeight = 'A' | 'B' | 'C' | 'D';

export interface SearchPart {
  text: string;
  weight: SearchWeight;
}

// PostgreSQL's limits for one tsvector, the last with room to spare under 1 MiB.
const MAX_POSITION = 16_383;
const MAX_POSITIONS_PER_LEXEME = 255;
const MAX_BYTES = 1_000_000;

function quote(lexeme: string): string {
  return `'${lexeme.replace(/['\\]/g, '$&$&')}'`;
}

/** The text, its padding and the count of its positions. */
function storedBytes(lexeme: string): number {
  return lexeme.length * (/^[ -~]*$/.test(lexeme) ? 1 : 3) + 3;
}

export function searchTokens(text: string): string[] {
  return tokenise(text).map((token) => token.stem);
}

/**
 * A literal to cast with `::tsvector`. Each word is there as its stem, for other forms to find, and as
 * written, for a half-typed word to find. Words past the last position are found, but not as phrases.
 */
export function toSearchVector(parts: readonly SearchPart[]): string {
  const places = new Map<string, string[]>();
  let position = 0;
  let bytes = 0;

  function add(lexeme: string, place: string): void {
    const known = places.get(lexeme);
    if (known && (known.length >= MAX_POSITIONS_PER_LEXEME || known.at(-1) === place)) return;
    const cost = 2 + (known ? 0 : storedBytes(lexeme));
    if (bytes + cost > MAX_BYTES) return;
    bytes += cost;
    if (known) known.push(place);
    else places.set(lexeme, [place]);
  }

  for (const { text, weight } of parts) {
    for (const { form, stem } of tokenise(text)) {
      const place = `${Math.min(++position, MAX_POSITION)}${weight === 'D' ? '' : weight}`;
      add(stem, place);
      add(form, place);
    }
    position++; // No phrase runs from one part into the next.
  }
  return Array.from(places, ([lexeme, list]) => `${quote(lexeme)}:${list.join(',')}`).join(' ');
}

function termQuery({ words, prefix }: QueryTerm, weights: string): string {
  const lexemes = words.map((word, index) => {
    const stem = stemOf(word);
    const whole = quote(stem) + (weights && `:${weights}`);
    if (!prefix || index < words.length - 1) return whole;
    const started = `${quote(word)}:*${weights}`;
    return stem.startsWith(word) ? started : `(${started} | ${whole})`;
  });
  return lexemes.length > 1 ? `(${lexemes.join(' <-> ')})` : lexemes.join('');
}

/** A literal to cast with `::tsquery`. With `weights`, only parts of those weights are searched. */
export function toSearchQuery(node: QueryNode, weights: readonly SearchWeight[] = []): string {
  if (node.type === 'term') return termQuery(node, weights.join(''));
  if (node.type === 'not') return `!(${toSearchQuery(node.child, weights)})`;
  const children = node.children.map((child) => toSearchQuery(child, weights));
  return `(${children.join(node.type === 'and' ? ' & ' : ' | ')})`;
}
