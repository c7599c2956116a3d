export type SkillKind = 'skill' | 'tool' | 'licence' | 'degree' | 'language' | 'soft';

export interface Skill {
  name: string;
  /** True synonyms, abbreviations and spellings. Acronyms are in capitals. */
  aliases: string[];
  kind: SkillKind;
}

export interface Occupation {
  name: string;
  /** The name of its `Field`. */
  field: string;
  /** Job titles as ads and CVs write them, the occupation's own name first. */
  titles: string[];
  /** Names of the skills that an ad typically asks for, most defining first. */
  core: string[];
  /** Everyday words of the job that other people's CVs rarely use. */
  vocabulary: string[];
}

export interface Field {
  name: string;
  /** Words that the field's occupations share. */
  vocabulary: string[];
}
