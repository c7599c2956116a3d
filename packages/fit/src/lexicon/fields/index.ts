import type { Field, Occupation, Skill } from '../types';
import { HEALTH } from './health';
import { SHARED_SKILLS } from './shared';

const ENTRIES = [HEALTH];

export const FIELDS: Field[] = ENTRIES.map(({ name, vocabulary }) => ({ name, vocabulary }));
export const OCCUPATIONS: Occupation[] = ENTRIES.flatMap((entry) => entry.occupations);
export const SKILLS: Skill[] = [...SHARED_SKILLS, ...ENTRIES.flatMap((entry) => entry.skills)];
