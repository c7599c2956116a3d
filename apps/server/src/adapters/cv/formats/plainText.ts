import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { readingOf } from '../cleanText';
import { unreadable, type CvReading } from '../reading';

const NON_TEXT = /(?!\s)[\p{Cc}\uFFFD]/gu;
const MOST_NON_TEXT_SHARE = 0.15;

/** UTF-8, or UTF-16 with a byte order mark. Files of no known kind end up here, so binary and markup are refused. */
export function readPlainText(file: Buffer): CvReading {
  const text = legacyHookDecode(file, 'utf-8');
  const start = text.slice(0, 65_536);
  const isBinary = (start.match(NON_TEXT)?.length ?? 0) > start.length * MOST_NON_TEXT_SHARE;
  const isMarkup = /^\s*<(?:\?xml|!doctype|html|svg)/i.test(start);
  if (isBinary || isMarkup) return unreadable('unsupported');
  const lostLetters = text.includes('\uFFFD') && !isUtf8(file);
  return lostLetters ? unreadable('encoding') : readingOf(text);
}
