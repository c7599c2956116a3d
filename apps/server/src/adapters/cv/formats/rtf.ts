import iconv from 'iconv-lite';
import { readingOf } from '../cleanText';
import type { CvReading } from '../reading';

interface Group {
  hidden: boolean;
  font: number;
  /** How many stand-in characters follow each \u character, for readers without Unicode. */
  standIns: number;
}

const TOKEN = /\\([a-zA-Z]+)(-?\d+)? ?|\\'([\da-fA-F]{2})|\\([^])|([{}])|([^\\{}\r\n]+)/y;

const HIDDEN_GROUPS = new Set(
  'fonttbl colortbl stylesheet info pict object fldinst nonshppict shprslt sp listtext pntext deleted'.split(
    ' ',
  ),
);
/** Groups marked \* may be skipped, but these hold text boxes and footnotes. */
const SHOWN_OPTIONAL_GROUPS = /\\(?:shpinst|shptxt|do|footnote)\b/y;
const LINE_ENDS = 'par line cell nestcell row sect page column shptxt footnote \n \r'.split(' ');
const CHARACTERS = new Map([
  ...LINE_ENDS.map((word): [string, string] => [word, '\n']),
  ...Object.entries({
    tab: ' ',
    emspace: ' ',
    enspace: ' ',
    '~': ' ',
    _: '-',
    emdash: '—',
    endash: '–',
    bullet: '•',
  }),
  ...Object.entries({ lquote: '‘', rquote: '’', ldblquote: '“', rdblquote: '”' }),
]);
/** A font's character set, and the Windows code page that it stands for. */
const CODE_PAGES: Partial<Record<number, number>> = {
  ...{ 128: 932, 129: 949, 134: 936, 136: 950, 161: 1253, 162: 1254, 163: 1258 },
  ...{ 177: 1255, 178: 1256, 186: 1257, 204: 1251, 222: 874, 238: 1250 },
};

export function readRtf(file: Buffer): CvReading {
  return readingOf(rtfText(file.toString('latin1')));
}

export function rtfText(source: string): string {
  const pieces: string[] = [];
  const outer: Group[] = [];
  const fontPages = new Map<number, number | undefined>();
  let group: Group = { hidden: false, font: 0, standIns: 1 };
  let documentPage = 1252;
  let toSkip = 0;
  // Held until the next control word, since one character may take two bytes.
  let bytes = '';

  function addBytes(run: string): void {
    if (!group.hidden) bytes += run.slice(toSkip);
    toSkip = Math.max(0, toSkip - run.length);
  }

  function decodeBytes(): void {
    if (!bytes) return;
    const encoding = `cp${fontPages.get(group.font) ?? documentPage}`;
    pieces.push(
      iconv.decode(Buffer.from(bytes, 'latin1'), iconv.encodingExists(encoding) ? encoding : 'cp1252'),
    );
    bytes = '';
  }

  function obey(word: string, value: number): void {
    const character = word === 'u' ? String.fromCharCode(value) : CHARACTERS.get(word);
    if (character && !group.hidden) pieces.push(character);
    toSkip = word === 'u' ? group.standIns : 0;
    if (word === 'uc') group.standIns = Math.max(0, value);
    else if (word === 'f') group.font = value;
    else if (word === 'fcharset') fontPages.set(group.font, CODE_PAGES[value]);
    else if (word === 'ansicpg') documentPage = value;
    else if (HIDDEN_GROUPS.has(word)) group.hidden = true;
  }

  for (let at = 0; at < source.length;) {
    TOKEN.lastIndex = at;
    const [token = ' ', word, value, hex, symbol, brace, run] = TOKEN.exec(source) ?? [];
    at += token.length;
    const literal = hex
      ? String.fromCharCode(parseInt(hex, 16))
      : symbol && '\\{}'.includes(symbol)
        ? symbol
        : run;
    if (literal) addBytes(literal);
    if (literal || !(word ?? symbol ?? brace)) continue;

    decodeBytes();
    if (brace) {
      if (brace === '{') outer.push({ ...group });
      else group = outer.pop() ?? group;
      toSkip = 0;
    } else if (symbol === '*') {
      SHOWN_OPTIONAL_GROUPS.lastIndex = at;
      group.hidden ||= !SHOWN_OPTIONAL_GROUPS.test(source);
    } else if (word === 'bin') at += Math.max(0, Number(value ?? 0));
    else obey(word ?? symbol ?? '', Number(value ?? 0));
  }
  decodeBytes();
  return pieces.join('');
}
