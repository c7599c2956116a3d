import { coreSkills, isGeneral, occupationsInField, skillTerms } from '../lexicon/lookup';
import type { Occupation } from '../lexicon/types';
import { termKey } from '../match/spellings';
import { findMentions, type Mention } from './find-mentions';
import type { Section, Statement } from './read-ad';

/** Something that the job calls for. */
export interface Need extends Pick<Mention, 'label' | 'terms' | 'skill' | 'asked'> {
  priority: number;
}

const SECTION_PRIORITY: Record<Section, number> = {
  required: 2,
  duties: 1.5,
  preferred: 1,
  other: 1,
  history: 0,
};
const TITLE_PRIORITY = 4;
/** For an occupation's most defining skill where the ad leaves it unsaid; each later one gets a step less. */
const UNSAID_PRIORITY = 3.5;
const SMALL_STEP = 0.25;
const LEAST_PRIORITY = 2;
const FEWEST_NEEDS = 5;

function statedNeeds(title: string, statements: readonly Statement[]): Map<string, Need> {
  const needs = new Map<string, Need>();
  function add(mention: Mention, priority: number): void {
    const key = termKey(mention.label);
    const known = needs.get(key);
    needs.set(
      key,
      known
        ? {
            ...known,
            asked: known.asked || mention.asked,
            priority: Math.max(known.priority, priority) + SMALL_STEP,
          }
        : { ...mention, priority },
    );
  }
  for (const mention of findMentions({ text: title, section: 'other' })) add(mention, TITLE_PRIORITY);
  for (const statement of statements.filter(({ section }) => section !== 'history')) {
    // A line's first skill is its point, so one long list can't crowd out the other lines.
    findMentions(statement).forEach((mention, at) =>
      add(mention, SECTION_PRIORITY[statement.section] - Math.min(at, 2)),
    );
  }
  return needs;
}

/** What the ad asks for and what its occupation takes for granted, most important first. */
export function findNeeds(
  title: string,
  statements: readonly Statement[],
  occupations: readonly Occupation[],
): Need[] {
  const needs = statedNeeds(title, statements);
  const core = new Set(occupations.flatMap(coreSkills));
  const inField = new Set(occupations.flatMap(occupationsInField).flatMap(coreSkills));

  function adjustment({ skill, asked }: Need): number {
    if (!skill) return 0;
    if (skill.kind === 'soft' || skill.kind === 'degree') return -2;
    if (core.has(skill)) return 2;
    // Another trade's skill, mentioned in passing, is mostly a word in another sense.
    return asked || isGeneral(skill) || inField.size === 0 || inField.has(skill) ? 0 : -4;
  }

  for (const need of needs.values()) need.priority += adjustment(need) + (need.asked ? 2 : 0);
  [...core].forEach((skill, rank) => {
    const unsaid = { label: skill.name, terms: skillTerms(skill), skill, asked: false };
    const key = termKey(skill.name);
    if (!needs.has(key)) needs.set(key, { ...unsaid, priority: UNSAID_PRIORITY - rank * SMALL_STEP });
  });
  return [...needs.values()]
    .sort((a, b) => b.priority - a.priority)
    .filter(({ priority }, rank) => priority >= LEAST_PRIORITY || rank < FEWEST_NEEDS);
}
