import { tokenise, type Span, type Token } from '../text/tokenise';
import { isFraming } from './ad-wording';

export interface Phrase extends Span {
  tokens: Token[];
  /** The ad asks for it by name: as an item of a list, or after words such as "experience with". */
  asked: boolean;
}

const JOINER = /^[ .'’-]$|^$/;
const LEAD_IN =
  /\b(?:(?:experienced?|proficien\w+|skill\w*|expert\w*|knowledge\w*|familiar\w*|understanding|background|competen\w+|abilit\w+|aptitude|mastery|command|grasp|fluen\w+|adept|versed|certifi\w+|capabilit\w+|exposure|use|degree) (?:in )?(?:working )?(?:with|in|of|using|for|on|at)|such as|including|like|e\.g\.,?|i\.e\.,?)(?: the| an?)? $/i;
const NEXT_ITEM = /^\s*(?:skills?\s*)?(?:[,;(/&)]|and\b|or\b)/i;
const ITEM_END =
  /^\s*(?:$|[,;:.()/&–-]|(?:and|or|skills?|experience|knowledge|abilit\w+|expertise|proficiency|is|required|preferred)\b)/i;
/** A sentence that opens so tells what someone will do, and its first words name no skill. */
const INSTRUCTION = /^(?:.{0,20}\b(?:ability|able|willing\w*) to|must be|be|will|you will|we|this)\b/i;
const ROLE_LEAD_IN = /\bas (?:an? )?/i;

/** Runs of words between punctuation and framing words. */
function runsOf(text: string): Token[][] {
  const runs: Token[][] = [[]];
  let previousEnd = 0;
  for (const token of tokenise(text)) {
    const framing = isFraming(token, text.slice(token.start, token.end));
    if (framing || !JOINER.test(text.slice(previousEnd, token.start))) runs.push([]);
    if (!framing) runs.at(-1)?.push(token);
    previousEnd = token.end;
  }
  return runs.filter((run) => run.length > 0);
}

/** What a sentence names, found by its shape alone, so that it works for jobs that the lexicon lacks. */
export function findPhrases(text: string): Phrase[] {
  let listing = !INSTRUCTION.test(text);
  let previousEnd = 0;
  return runsOf(text).map((tokens, index): Phrase => {
    const [start, end] = [tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0];
    const gap = text.slice(previousEnd, start);
    previousEnd = end;
    const introduced = LEAD_IN.test(text.slice(Math.max(0, start - 40), start));
    listing = introduced || (listing && !ROLE_LEAD_IN.test(gap) && (index === 0 || NEXT_ITEM.test(gap)));
    return { tokens, start, end, asked: listing && (introduced || ITEM_END.test(text.slice(end, end + 16))) };
  });
}
