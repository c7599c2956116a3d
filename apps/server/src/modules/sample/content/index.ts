export { makeApplicant, makeSampleApplicants } from './applicants';
export { SAMPLE_COMPANY } from './company';
export { SAMPLE_JOBS } from './openings';
export { seededRandom, type Random } from './random';
export type { Closeness, SampleApplicant, SampleJob, SampleQuestion } from './types';
