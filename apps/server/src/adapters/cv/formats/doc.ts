import WordExtractor from 'word-extractor';
import { readingOf } from '../cleanText';
import { unreadable, type CvReading } from '../reading';

// Word keeps a password-protected DOCX in the old container, in a stream of this name.
const LOCKED_PACKAGE = Buffer.from('EncryptedPackage', 'utf16le');
const WORD_STREAM = Buffer.from('WordDocument', 'utf16le');
const WORD_HEADER_MARK = 0xa5ec;
const ENCRYPTED_FLAG = 0x0100;
const SECTOR_BYTES = 64;

/** Word 97-2003. */
export async function readDoc(file: Buffer): Promise<CvReading> {
  if (file.includes(LOCKED_PACKAGE)) return unreadable('locked');
  if (!file.includes(WORD_STREAM)) return unreadable('unsupported');
  if (isEncrypted(file)) return unreadable('locked');

  const document = await new WordExtractor().extract(file);
  const asTyped = { filterUnicode: false };
  const parts = [
    document.getHeaders({ ...asTyped, includeFooters: false }),
    document.getTextboxes(asTyped),
    document.getBody(asTyped),
    document.getFootnotes(asTyped),
    document.getFooters(asTyped),
  ];
  return readingOf(parts.join('\n'));
}

/** The document's header starts a sector, and its flags are ten bytes in. */
function isEncrypted(file: Buffer): boolean {
  for (let at = 0; at + SECTOR_BYTES <= file.length; at += SECTOR_BYTES) {
    if (file.readUInt16LE(at) === WORD_HEADER_MARK)
      return (file.readUInt16LE(at + 10) & ENCRYPTED_FLAG) !== 0;
  }
  return false;
}
