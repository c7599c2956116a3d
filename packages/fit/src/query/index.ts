export type { Excerpt } from '../text/excerpt';
export type { Span } from '../text/tokenise';
export { findSnippet, matchesQuery, wantedTerms } from './match-query';
export { parseQuery } from './parse-query';
export { MAX_QUERY_DEPTH, MAX_QUERY_LENGTH, type ParsedQuery, type QueryNode, type QueryTerm } from './types';
