export interface PersonName {
  firstName: string;
  lastName: string;
}

const wordSet = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

/** Headings, job titles and address words that stand where a name could. */
const NOT_NAMES = wordSet(`
  cv resume curriculum vitae lebenslauf profile summary objective contact details information personal professional
  experience education skills languages employment history work career about me references projects certifications
  qualifications achievements interests page updated last your name here the and of for in at to with
  senior junior chief head assistant associate manager director engineer developer designer analyst consultant
  specialist officer executive administrator coordinator supervisor technician accountant nurse teacher driver chef
  scientist architect representative intern graduate student registered certified software sales marketing customer
  service data product project business management engineering science operations warehouse care financial
  street road avenue drive university college school institute hospital company ltd inc llc united kingdom states`);
const FILE_WORDS = wordSet(
  'final copy new latest draft version scan scanned img image photo document doc file untitled my en',
);
const TITLES = wordSet('mr mrs ms miss mx dr prof sir phd mba msc bsc md rn cpa pmp jr sr ii iii');
const PARTICLES = wordSet('van von de der den del della di da dos du la le bin binti al el ter ten');
const NAME_WORD = /^\p{L}[\p{L}\p{M}'’.-]{0,39}$/u;
const LINES_SEARCHED = 150;
/** Without the email or the file name to confirm it, only a line this near the top is believed. */
const TOP_LINES = 6;

export function proposeName(text: string, fileName: string, email: string | null): PersonName {
  const mailbox = email?.split('@')[0] ?? '';
  const stem = fileName.slice(0, 255).replace(/^.*[\\/]|\.\w{2,4}$/g, '');
  const hints = fold(`${mailbox} ${stem}`);
  const lines = text
    .split('\n')
    .map((line) => line.slice(0, 120).trim())
    .filter(Boolean)
    .slice(0, LINES_SEARCHED);

  const candidates = lines.flatMap((line, index) => {
    const label = /^(?:full )?name ?[:-] ?/i.exec(line)?.[0] ?? '';
    const next = lines[index + 1] ?? '';
    // A large name is often set on two lines.
    const stacked = !line.includes(' ') && !next.includes(' ');
    const words = nameIn(stacked ? `${line} ${next}` : line.slice(label.length));
    if (!words) return [];
    const confirmed = words.map(fold).filter((word) => word.length > 2 && hints.includes(word)).length;
    const weight = Math.min(confirmed, 2) + (label ? 2 : 0) + (index < TOP_LINES ? 1 : 0);
    return weight > 0 ? [{ words, weight }] : [];
  });
  const [best] = candidates.sort((a, b) => b.weight - a.weight);
  return split(best?.words ?? nameInLabel(stem) ?? nameInLabel(mailbox) ?? []);
}

function fold(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(/\P{L}/gu, '');
}

/** The name that a line starts with, up to a separator or the contact details. */
function nameIn(line: string): string[] | null {
  const withoutHeading = line.replace(/^(?:cv|r[eé]sum[eé]|curriculum vitae)(?: of| ?[:–-])? /i, '');
  const [start = ''] = withoutHeading.split(/[,|•·(]| [–—-] | \S*[\d@]/, 1);
  const words = start.split(/\s+/).filter((word) => word && !TITLES.has(fold(word)));
  const isNameWord = (word: string): boolean =>
    NAME_WORD.test(word) &&
    !NOT_NAMES.has(fold(word)) &&
    (!/^\p{Ll}/u.test(word) || PARTICLES.has(fold(word)));
  return words.length >= 2 && words.length <= 5 && words.every(isNameWord) ? words : null;
}

/** From "Ada_Okafor_CV", "AdaOkafor2027" or "ada.okafor". */
function nameInLabel(label: string): string[] | null {
  const words = label
    .normalize('NFC')
    .replace(/(?<!Ma?c)(?<=\p{Ll})(?=\p{Lu})/gu, ' ')
    .split(/[^\p{L}'’]+/u)
    .filter((word) => word.length > 1 && ![NOT_NAMES, FILE_WORDS, TITLES].some((set) => set.has(fold(word))));
  return words.length >= 2 && words.length <= 4 ? words : null;
}

/** Middle initials are dropped; every other word after the first belongs to the last name. */
function split([first = '', ...rest]: string[]): PersonName {
  const last = rest.filter((word, index) => index === rest.length - 1 || fold(word).length > 1);
  const cased = last.map((word, index) =>
    index < last.length - 1 && PARTICLES.has(word) ? word : inNameCase(word),
  );
  return { firstName: inNameCase(first), lastName: cased.join(' ') };
}

function inNameCase(word: string): string {
  if (word !== word.toUpperCase() && word !== word.toLowerCase()) return word;
  return word.toLowerCase().replace(/(?<=^|[-'’.]|^mc)\p{L}/gu, (letter) => letter.toUpperCase());
}
