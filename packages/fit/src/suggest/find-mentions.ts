import { findSkills, findTitles, outermost, skillTerms, type Found } from '../lexicon/lookup';
import type { Skill } from '../lexicon/types';
import { findDenials } from '../match/negation';
import { isProtectedWord } from '../match/personal';
import { readWords } from '../match/read-words';
import { distinctTerms } from '../match/spellings';
import { tokenise, type Span } from '../text/tokenise';
import { capitalise, isTelling } from './ad-wording';
import { findPhrases, type Phrase } from './find-phrases';
import type { Statement } from './read-ad';

export interface Mention extends Span {
  label: string;
  terms: string[];
  /** Null for a phrase that the lexicon lacks. */
  skill: Skill | null;
  asked: boolean;
}

const MAX_PHRASE_WORDS = 3;
const MAX_PHRASE_LENGTH = 60;
/** An ad says "Hybris technologies" where a CV says "Hybris". */
const PACKAGING =
  /(?: (?:technolog(?:y|ies)|tools?|principles|methodolog(?:y|ies)|methods|techniques|concepts|systems?|software|practices|procedures|processes|platforms?|frameworks?|databases?|applications?|development|programming|environments?|solutions|languages?|standards|protocols))+$/i;

/** A lone adjective, or a phrase that ends in an adverb, is half a thought. */
const UNFINISHED = /^\w{4,}(?:al|ic|ive|ous|ful|ed)$|\w{4}ly$/;
/** Two lines that pasting has joined: "ExperienceBachelor's degree". */
const RUN_TOGETHER = /[a-z]{7}[A-Z]|[A-Z]{6}[a-z]{2}/;

function overlap(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

function readsAsSkill(text: string, { tokens, start, end }: Phrase): boolean {
  const forms = tokens.map(({ form }) => form).join(' ');
  return (
    !UNFINISHED.test(forms) &&
    !RUN_TOGETHER.test(text.slice(start, end)) &&
    tokens.length <= MAX_PHRASE_WORDS &&
    end - start <= MAX_PHRASE_LENGTH &&
    tokens.some(isTelling) &&
    !tokens.some(({ form }) => isProtectedWord(form))
  );
}

function askedPhrases({ text, section }: Statement): Phrase[] {
  if (section !== 'required' && section !== 'preferred') return [];
  const denials = findDenials(text);
  return findPhrases(text).filter((phrase) => phrase.asked && !denials.some((span) => overlap(span, phrase)));
}

/** What a sentence asks for, in its own words. */
export function askedWording(statement: Statement): string[] {
  return askedPhrases(statement)
    .filter((phrase) => readsAsSkill(statement.text, phrase))
    .map(({ start, end }) => statement.text.slice(start, end));
}

/** The skills that a sentence names, in its order. Unknown ones are taken only where it asks for them. */
export function findMentions(statement: Statement): Mention[] {
  const { text } = statement;
  const words = readWords(text);
  const spanOf = ({ first, last }: Found<unknown>): Span => ({
    start: words[first]?.start ?? 0,
    end: words[last]?.end ?? 0,
  });
  const skills = outermost(findSkills(words));
  const known = [...skills, ...findTitles(words)].map(spanOf);
  const asked = askedPhrases(statement);

  const fromLexicon = skills
    .filter(({ negated }) => !negated)
    .map((found): Mention => ({
      ...spanOf(found),
      label: found.entry.name,
      terms: skillTerms(found.entry),
      skill: found.entry,
      asked: asked.some((phrase) => overlap(phrase, spanOf(found))),
    }));
  const fromAd = asked
    .filter((phrase) => readsAsSkill(text, phrase) && !known.some((span) => overlap(span, phrase)))
    .map(({ start, end }): Mention => {
      const phrase = text.slice(start, end);
      const terms = distinctTerms([phrase, phrase.replace(PACKAGING, '')]).filter((term) =>
        tokenise(term).some(isTelling),
      );
      return { start, end, label: capitalise(phrase), terms, skill: null, asked: true };
    });
  return [...fromLexicon, ...fromAd].sort((a, b) => a.start - b.start);
}
