import { excerptAround, type Excerpt } from '../text/excerpt';
import { stemOf } from '../text/stem';
import { tokenise, type Span, type Token } from '../text/tokenise';
import type { QueryNode, QueryTerm } from './types';

/** The same test that PostgreSQL makes between `toSearchQuery` and `toSearchVector`. */
function findTerm({ words, prefix }: QueryTerm, tokens: readonly Token[]): Span[] {
  const tests = words.map((word, index) => {
    const stem = stemOf(word);
    const open = prefix && index === words.length - 1;
    return (lexeme: string): boolean => lexeme === stem || (open && lexeme.startsWith(word));
  });
  const spans: Span[] = [];
  tokens.forEach((first, at) => {
    const last = tokens[at + words.length - 1];
    const found = tests.every((test, offset) => {
      const token = tokens[at + offset];
      return token !== undefined && (test(token.stem) || test(token.form));
    });
    if (found && last) spans.push({ start: first.start, end: last.end });
  });
  return spans;
}

function holds(node: QueryNode, tokens: readonly Token[]): boolean {
  if (node.type === 'term') return findTerm(node, tokens).length > 0;
  if (node.type === 'not') return !holds(node.child, tokens);
  const test = (child: QueryNode): boolean => holds(child, tokens);
  return node.type === 'and' ? node.children.every(test) : node.children.some(test);
}

export function matchesQuery(node: QueryNode, text: string): boolean {
  return holds(node, tokenise(text));
}

/** The terms that a search looks for, leaving out those that it excludes. */
export function wantedTerms(node: QueryNode, wanted = true): QueryTerm[] {
  if (node.type === 'term') return wanted ? [node] : [];
  if (node.type === 'not') return wantedTerms(node.child, !wanted);
  return node.children.flatMap((child) => wantedTerms(child, wanted));
}

const NEARBY = 90;

/** The passage that shows the most of the search's terms together, or null if it shows none. */
export function findSnippet(text: string, node: QueryNode): Excerpt | null {
  const tokens = tokenise(text);
  const spansByTerm = wantedTerms(node).map((term) => findTerm(term, tokens));
  const company = ({ start }: Span): number =>
    spansByTerm.filter((spans) => spans.some((span) => span.start >= start && span.end <= start + NEARBY))
      .length;
  const [best] = spansByTerm
    .flatMap((spans) => spans.slice(0, 5))
    .map((span) => ({ span, terms: company(span) }))
    .sort((a, b) => b.terms - a.terms || a.span.start - b.span.start);
  return best ? excerptAround(text, best.span, spansByTerm.flat()) : null;
}
