import type { Field, Occupation, Skill } from '../types';
import { AGRICULTURE } from './agriculture';
import { CREATIVE } from './creative';
import { EDUCATION } from './education';
import { ENGINEERING } from './engineering';
import { FINANCE } from './finance';
import { HEALTH } from './health';
import { HOSPITALITY } from './hospitality';
import { LAW } from './law';
import { MANAGEMENT } from './management';
import { MARKETING } from './marketing';
import { OFFICE } from './office';
import { PEOPLE } from './people';
import { PROPERTY } from './property';
import { PROTECTIVE } from './protective';
import { SALES } from './sales';
import { SCIENCE } from './science';
import { SHARED_SKILLS } from './shared';
import { SOCIAL } from './social';
import { TECHNOLOGY } from './technology';
import { TRADES } from './trades';
import { TRANSPORT } from './transport';
import { WELLBEING } from './wellbeing';

const ENTRIES = [
  AGRICULTURE,
  CREATIVE,
  EDUCATION,
  ENGINEERING,
  FINANCE,
  HEALTH,
  HOSPITALITY,
  LAW,
  MANAGEMENT,
  MARKETING,
  OFFICE,
  PEOPLE,
  PROPERTY,
  PROTECTIVE,
  SALES,
  SCIENCE,
  SOCIAL,
  TECHNOLOGY,
  TRADES,
  TRANSPORT,
  WELLBEING,
];

export const FIELDS: Field[] = ENTRIES.map(({ name, vocabulary }) => ({ name, vocabulary }));
export const OCCUPATIONS: Occupation[] = ENTRIES.flatMap((entry) => entry.occupations);
export const SKILLS: Skill[] = [...SHARED_SKILLS, ...ENTRIES.flatMap((entry) => entry.skills)];
