import { ACCOUNTANT } from './careers/accountant';
import { DESIGNER } from './careers/designer';
import { ELECTRICIAN } from './careers/electrician';
import { ENGINEER } from './careers/engineer';
import { NURSE } from './careers/nurse';
import { STORE_MANAGER } from './careers/store-manager';
import type { Opening, SampleJob } from './types';

export const OPENINGS: Opening[] = [NURSE, ELECTRICIAN, STORE_MANAGER, ACCOUNTANT, DESIGNER, ENGINEER];
export const SAMPLE_JOBS: SampleJob[] = OPENINGS.map(({ job }) => job);
