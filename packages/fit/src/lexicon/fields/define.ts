import type { Field, Occupation, Skill, SkillKind } from '../types';

/** Comma-separated skills of each kind, each written as `Name = alias = alias`. */
type SkillLists = Partial<Record<SkillKind, string>>;

/** Every list is a comma-separated string, and an occupation's first title is its name. */
interface FieldSource {
  name: string;
  vocabulary: string;
  skills: SkillLists;
  occupations: { titles: string; core: string; vocabulary: string }[];
}

export interface FieldEntry extends Field {
  skills: Skill[];
  occupations: Occupation[];
}

function split(list: string, separator = ','): string[] {
  return list.split(separator).map((item) => item.trim().replace(/\s+/g, ' '));
}

export function defineSkills(lists: SkillLists): Skill[] {
  return (Object.entries(lists) as [SkillKind, string][]).flatMap(([kind, list]) =>
    split(list).map((entry) => {
      const [name = '', ...aliases] = split(entry, '=');
      return { name, aliases, kind };
    }),
  );
}

export function defineField(source: FieldSource): FieldEntry {
  return {
    name: source.name,
    vocabulary: split(source.vocabulary),
    skills: defineSkills(source.skills),
    occupations: source.occupations.map((occupation) => {
      const titles = split(occupation.titles);
      return {
        name: titles[0] ?? '',
        field: source.name,
        titles,
        core: split(occupation.core),
        vocabulary: split(occupation.vocabulary),
      };
    }),
  };
}
