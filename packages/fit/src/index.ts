export { DIGEST_VERSION } from './match/codes';
export { digestApplication, type Application } from './match/digest';
export { isProtectedTerm } from './match/personal';
export * from './query';
export type { Requirement } from './requirement';
export { compileRequirements } from './score/assess';
export {
  explainFit,
  type Evidence,
  type ExplainInput,
  type FitExplanation,
  type RequirementFit,
} from './score/explain-fit';
export { scoreFit, type ScoreInput } from './score/score-fit';
export {
  searchTokens,
  toSearchQuery,
  toSearchVector,
  type SearchPart,
  type SearchWeight,
} from './search/postgres';
export { suggestRequirements, type JobAd } from './suggest/suggest-requirements';
export { suggestTermsFrom, type SharedTerm } from './suggest/suggest-terms';
