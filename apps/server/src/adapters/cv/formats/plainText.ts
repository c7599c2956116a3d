import { detect } from 'chardet';
import iconv from 'iconv-lite';
import { readingOf } from '../cleanText';
import { unreadable, type CvReading } from '../reading';

const CONTROL_CHARACTERS = /(?!\s)\p{Cc}/gu;
const MOST_CONTROL_SHARE = 0.02;

/** Whatever has no known signature ends up here, so binary files and markup are turned away. */
export function readPlainText(file: Buffer): CvReading {
  const sample = file.subarray(0, 65_536);
  const encoding = detect(sample) ?? '';
  if (!iconv.encodingExists(encoding)) return unreadable('unsupported');
  const text = iconv.decode(file, encoding);
  const start = text.slice(0, sample.length);
  const isBinary =
    (start.match(CONTROL_CHARACTERS)?.length ?? 0) > Math.max(2, start.length * MOST_CONTROL_SHARE);
  const isMarkup = /^\s*<(?:\?xml|!doctype|html|svg)/i.test(start);
  return isBinary || isMarkup ? unreadable('unsupported') : readingOf(text);
}
