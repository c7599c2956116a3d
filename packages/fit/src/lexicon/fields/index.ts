import type { Field, Occupation, Skill } from '../types';
import { EDUCATION } from './education';
import { ENGINEERING } from './engineering';
import { FINANCE } from './finance';
import { HEALTH } from './health';
import { HOSPITALITY } from './hospitality';
import { LAW } from './law';
import { MARKETING } from './marketing';
import { OFFICE } from './office';
import { PEOPLE } from './people';
import { SALES } from './sales';
import { SHARED_SKILLS } from './shared';
import { TECHNOLOGY } from './technology';
import { TRADES } from './trades';
import { TRANSPORT } from './transport';

const ENTRIES = [
  EDUCATION,
  ENGINEERING,
  FINANCE,
  HEALTH,
  HOSPITALITY,
  LAW,
  MARKETING,
  OFFICE,
  PEOPLE,
  SALES,
  TECHNOLOGY,
  TRADES,
  TRANSPORT,
];

export const FIELDS: Field[] = ENTRIES.map(({ name, vocabulary }) => ({ name, vocabulary }));
export const OCCUPATIONS: Occupation[] = ENTRIES.flatMap((entry) => entry.occupations);
export const SKILLS: Skill[] = [...SHARED_SKILLS, ...ENTRIES.flatMap((entry) => entry.skills)];
