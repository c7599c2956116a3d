const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  cvBytes: 20 * MEGABYTE,
  cvPages: 50,
  cvCharacters: 500_000,
  videoBytes: 200 * MEGABYTE,
  jsonBodyBytes: MEGABYTE,
  importRows: 50_000,
  bulkCandidates: 10_000,
  searchCharacters: 500,
  tagsPerCandidate: 50,
  tagCharacters: 40,
  noteCharacters: 4000,
  answerCharacters: 5000,
  pageSize: 50,
  maxPageSize: 200,
  /** A list's `total` stops counting here. */
  countedTotal: 1000,
} as const;
