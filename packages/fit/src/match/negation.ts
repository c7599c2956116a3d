import type { Span } from '../text/tokenise';

const SKILL =
  '(?:experience|knowledge|exposure|background|familiarity|training|skills?|expertise|understanding)';
const QUALITY =
  '(?:(?:any|much|prior|previous|direct|formal|real|professional|commercial|practical|hands-on|work|working) ){0,3}';
const LACK = "(?:no|without|zero|lacks?|lacking|lack of|(?:not|never|n['’]t) (?:yet )?(?:have|had|got))";
const PRACTICE =
  '(?:used?|worked|work with|done|touched|tried|learned|learnt|written|studied|held|hold|know|speak)';
const STANDING = '(?:familiar|experienced|certified|licen[sc]ed|trained|qualified|proficient|fluent|skilled)';
const PAPER = '(?:licen[sc]e|certificat(?:e|ion)|degree|qualification)';
const NOT = "(?:\\bnot|\\bnever|n['’]t|\\bcannot)";
// Up to the end of the sentence, or a turn in it: "no experience with Go, but five years of Java".
const REST = String.raw`(?:(?!\b(?:but|however|although|though|yet|while|whereas|instead|only|except|until|before|and (?:I|have|am))\b|,\s*(?:I|have|am|strong|expert|skilled|proficient|experienced|extensive|good|\d+)\b| [-–—] | {3})(?:[^.;!?\n()]|\.(?=\w))){0,120}`;

const DENIAL = new RegExp(
  [
    `(?:\\b|(?=n['’]t))${LACK} ${QUALITY}${SKILL} (?:with|in|of|using|on|as|to|working)\\b${REST}`,
    `(?:\\b|(?=n['’]t))${LACK} (?:[\\w+#./'’-]+ ){1,4}(?:${SKILL}|${PAPER})\\b`,
    `${NOT} (?:yet |ever |really |very |currently |been )?(?:${PRACTICE}|${STANDING})\\b${REST}`,
    `${NOT} (?:yet |currently )?have an? ${REST}`,
    `\\b(?:unfamiliar with|inexperienced (?:in|with)|yet to (?:use|learn))\\b${REST}`,
    `\\b(?:but|though) (?:not|no)\\b(?! (?:limited|only|least|less|more|longer))${REST}`,
  ].join('|'),
  'gi',
);
const TRAILING_DENIAL = /:[ \t]*(?:none|no|no experience|never used)[ \t]*(?=$|[.,;\r\n])/gi;

/** The stretches of a text in which someone says what they lack. */
export function findDenials(text: string): Span[] {
  const leading = Array.from(text.matchAll(DENIAL), ({ 0: found, index }) => ({
    start: index,
    end: index + found.length,
  }));
  const trailing = Array.from(text.matchAll(TRAILING_DENIAL), ({ index }) => {
    const subject =
      text
        .slice(Math.max(0, index - 40), index)
        .split(/[,;\n]|\. /)
        .at(-1) ?? '';
    return { start: index - subject.length, end: index };
  });
  return [...leading, ...trailing];
}
