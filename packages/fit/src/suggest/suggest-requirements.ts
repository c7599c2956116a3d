import { findSkills, findTitles, skillTerms } from '../lexicon/lookup';
import { readWords } from '../match/read-words';
import type { Requirement } from '../requirement';

export interface JobAd {
  title: string;
  description: string;
}

export function suggestRequirements({ title, description }: JobAd): Requirement[] {
  const occupation = findTitles(readWords(title))[0]?.entry;
  const skills = new Set(findSkills(readWords(`${title}\n\n${description}`)).map(({ entry }) => entry));
  const requirements = [...skills]
    .slice(0, 10)
    .map((skill): Requirement => ({
      label: skill.name,
      terms: skillTerms(skill),
      weight: 1,
      must_have: false,
      kind: 'any',
    }));
  if (!occupation) return requirements;
  return [
    {
      label: `${occupation.name} experience`,
      terms: occupation.titles,
      weight: 3,
      must_have: false,
      kind: 'any',
    },
    ...requirements,
    {
      label: 'Wider vocabulary',
      terms: occupation.vocabulary,
      weight: 3,
      must_have: false,
      kind: 'vocabulary',
    },
  ];
}
