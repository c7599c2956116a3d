import { strFromU8, unzipSync } from 'fflate';
import { countLetters, readingOf } from '../cleanText';
import { unreadable, type CvReading } from '../reading';
import { ODT_MARKUP, WORD_MARKUP, markupText } from './officeMarkup';

/** Counts only the parts that hold text. Pictures are never unpacked. */
export const MOST_UNPACKED_BYTES = 40 * 1024 * 1024;

const WORD_BODY = /^word\/document\d*\.xml$/;
// In reading order: a header often holds the name and contact details.
const WORD_PARTS = [
  /^word\/header\d*\.xml$/,
  WORD_BODY,
  /^word\/(foot|end)notes\.xml$/,
  /^word\/footer\d*\.xml$/,
];
const ODT_PARTS = [/^styles\.xml$/, /^content\.xml$/];
const ODT_MANIFEST = 'META-INF/manifest.xml';
const WANTED = [...WORD_PARTS, ...ODT_PARTS, /^mimetype$/, /^META-INF\/manifest\.xml$/];

/** DOCX and ODT. */
export function readOfficeZip(file: Buffer): CvReading {
  let unpacked = 0;
  // An entry is unpacked into a buffer of its declared size, so understating the size gains nothing.
  const entries = unzipSync(file, {
    filter: ({ name, size, originalSize }) =>
      WANTED.some((part) => part.test(name)) &&
      (unpacked += Math.max(size, originalSize)) <= MOST_UNPACKED_BYTES,
  });
  if (unpacked > MOST_UNPACKED_BYTES) return unreadable('tooComplex');

  const names = Object.keys(entries).sort();
  const source = (name: string): string => strFromU8(entries[name] ?? new Uint8Array());
  const isWord = names.some((name) => WORD_BODY.test(name));
  if (!isWord && !source('mimetype').includes('opendocument.text')) return unreadable('unsupported');
  if (source(ODT_MANIFEST).includes('encryption-data')) return unreadable('locked');

  const texts = (isWord ? WORD_PARTS : ODT_PARTS)
    .flatMap((part) => names.filter((name) => part.test(name)))
    .map((name) => markupText(source(name), isWord ? WORD_MARKUP : ODT_MARKUP))
    .filter((text) => countLetters(text) > 0);
  // First, odd and even pages often carry the same header.
  return readingOf([...new Set(texts)].join('\n'));
}
