import type { Token } from '../text/tokenise';
import { wordSet } from '../text/word-list';

/** Abbreviations that are also everyday words: names only in capitals. */
const CAPITALS = wordSet(`it or us as an at be do me on in is am ar ap pa ma ms or ot pt er
  r c a arm cam sap sas sox rest soap safe act ace pals pet rip pm
  san ids can spa sec sem dot  sow`);
/** Products that are also everyday words: names with a capital, away from a sentence's start. */
const CAPITALISED =
  wordSet(`go rust swift react excel word access outlook spark dart ruby puppet express spring
  flask slack sketch unity epic sage notion teams zoom lean hive helm ember gulp jest cucumber polish`);

const ORDINARY_BEFORE =
  /\b(?:vitamin|hepatitis|hep|class|grade|series|type|plan|section|suite|level|schedule|part|on the|to|toys)[ -]["“]?$/i;
const ORDINARY_AFTER =
  /^(?:[- ](?:to|live|getter|ahead|above|beyond|suite|level|section|of mouth|quickly)\b|\s?&\s?D\b)/i;
const ITEM_BEFORE = /(?:^|[,;:/(|•·*\n]|\s-|\b(?:and|or|in|with|using))\s*$/i;
const ITEM_AFTER = /^(?:[ \t]*(?:$|[,;/)|•·\r\n]|\.(?!\S))| (?:and|or) )/;
const TRADE_AFTER =
  /^ (?:developer|engineer|programm|development|native|support|manager|services|experience|skills)/i;
const SENTENCE_START = /(?:^|[.!?•*\n])\s*$/;
const FUNCTION_WORDS = wordSet('it or us as an at be do me on in is am a');

export function isAmbiguous(form: string): boolean {
  return CAPITALS.has(form) || CAPITALISED.has(form);
}

/** Whether "go", "R" or "IT" stands here for the language or the trade, by its case and neighbours. */
export function isUsedAsName(text: string, { form, start, end }: Token): boolean {
  const written = text.slice(start, end).replace(/\./g, '');
  const inCapitals = written.replace(/s$/, '') === written.replace(/s$/, '').toUpperCase();
  if (FUNCTION_WORDS.has(form) && !inCapitals) return false;
  const before = text.slice(Math.max(0, start - 16), start);
  const after = text.slice(end, end + 16);
  if (form.length <= 2 && ORDINARY_BEFORE.test(before) && !FUNCTION_WORDS.has(form)) return false;
  if (ORDINARY_AFTER.test(after) && (form.length <= 2 || !inCapitals)) return false;
  if (form === 'spring' && /^ (?:19|20)\d\d/.test(after)) return false;
  // An initial, as in "John R. Smith".
  if (form.length === 1 && /^\. ?\p{Lu}/u.test(after) && !ITEM_BEFORE.test(before)) return false;
  if (TRADE_AFTER.test(after) || (ITEM_BEFORE.test(before) && ITEM_AFTER.test(after))) return true;
  if (CAPITALS.has(form)) return inCapitals;
  if (written === form) return false;
  return !(SENTENCE_START.test(before) && /^ (?:at|in|the|a|an|on|into|through|out|for)\b/.test(after));
}
