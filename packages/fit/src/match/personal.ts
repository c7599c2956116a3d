import { tokenise, type Span, type Token } from '../text/tokenise';
import { wordSet } from '../text/word-list';

/** Words for age, gender, origin, religion and family status. */
const PROTECTED = wordSet(`age aged young younger youthful old older born birth dob
  gender sex male males female females man men woman women lady ladies gentleman girl boy mr mrs miss
  transgender nonbinary gay lesbian heterosexual pregnant
  nationality ethnicity ethnic race racial caucasian hispanic latino latina asian african immigrant
  religion religious christian catholic protestant muslim islam jewish hindu sikh buddhist atheist mormon
  married unmarried single divorced widowed marital disability husband wife spouse mother father childless`);
const QUALIFIERS = wordSet('year years under over status only preferred or and of date');

const CONTACT =
  /(?<![\w.+-])[\w.+-]{1,64}@[\w.-]+|\b(?:https?:\/\/|www\.)\S+|\b(?:linkedin|github|gitlab|twitter|facebook|instagram)\.com\/\S*/gi;
const PERSONAL_FIELD =
  /\b(?:(?:full|first|last) name|(?<=^|\n)(?:name|address|children|family)|surname|age|date of birth|place of birth|dob|born|gender|sex|pronouns|nationality|citizenship|ethnicity|(?:country of )?origin|race|religion|faith|(?:marital|family|civil) status)[ \t]*[:\t][ \t]*(?:(?![ \t]{2}|\. | \w+:)[^\n|;•]){0,60}/gi;

/** Whether a term only describes who someone is. Such a term is never met and never suggested. */
export function isProtectedTerm(term: string): boolean {
  const forms = tokenise(term).map((token) => token.form);
  return (
    forms.some((form) => PROTECTED.has(form)) &&
    forms.every((form) => PROTECTED.has(form) || QUALIFIERS.has(form) || /^\d+$/.test(form))
  );
}

export function isProtectedWord(form: string): boolean {
  return PROTECTED.has(form);
}

/** A name can be a skill too (Ruby, Baker), so it is left out only where it names the person. */
function findNames(text: string, tokens: readonly Token[], personal: readonly string[]): Span[] {
  const parts = new Set(
    personal
      .filter((detail) => !detail.includes('@'))
      .flatMap((detail) => tokenise(detail).map(({ form }) => form)),
  );
  const besidePart = (index: number, step: 1 | -1): boolean => {
    const other = tokens[index + step]?.form.length === 1 ? tokens[index + 2 * step] : tokens[index + step];
    const self = tokens[index];
    if (!other || !self || other.form === self.form || !parts.has(other.form)) return false;
    const between = text.slice(Math.min(self.end, other.end), Math.max(self.start, other.start));
    return between.length <= 6 && (index < 4 || !between.includes('\n'));
  };
  return tokens.filter(
    ({ form, start, end }, index) =>
      parts.has(form) &&
      (besidePart(index, 1) ||
        besidePart(index, -1) ||
        /\b(?:mrs?|ms|miss|dr|name is|regards|sincerely)[.,]?\s+$/i.test(
          text.slice(Math.max(0, start - 14), start),
        ) ||
        /['’]s$/.test(text.slice(start, end)) ||
        /^ (?:is|has|was)\b/.test(text.slice(end, end + 5))),
  );
}

/** The stretches of a text that say who someone is or how to reach them. */
export function findPersonalDetails(
  text: string,
  tokens: readonly Token[],
  personal: readonly string[],
): Span[] {
  const details = [...text.matchAll(CONTACT), ...text.matchAll(PERSONAL_FIELD)];
  return [
    ...details.map(({ 0: found, index }) => ({ start: index, end: index + found.length })),
    ...findNames(text, tokens, personal),
  ];
}
