import { fileTypeFromBuffer } from 'file-type';
import { readDoc } from './formats/doc';
import { readOfficeZip } from './formats/officeZip';
import { readPdf } from './formats/pdf';
import { readPicture } from './formats/picture';
import { readPlainText } from './formats/plainText';
import { readRtf } from './formats/rtf';
import { unreadable, type CvReading } from './reading';

/** Goes by content, since names are often wrong: many ".doc" files are RTF. Runs inside a reader process. */
export async function extractCv(bytes: Uint8Array, ocr: boolean): Promise<CvReading> {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  try {
    return await readByKind(file, ocr);
  } catch {
    return unreadable('damaged');
  }
}

async function readByKind(file: Buffer, ocr: boolean): Promise<CvReading> {
  if (file.toString('latin1', 0, 4) === 'PK\x03\x04') return readOfficeZip(file);
  // PDF readers allow other bytes before the header, and some mail programs put them there.
  if (/%PDF-\d/.test(file.toString('latin1', 0, 1024))) return readPdf(file, ocr);

  switch ((await fileTypeFromBuffer(file))?.ext) {
    case 'cfb':
      return readDoc(file);
    case 'rtf':
      return readRtf(file);
    case 'jpg':
    case 'png':
    case 'webp':
      return ocr ? readPicture(file) : { outcome: 'needs_ocr' };
    default:
      return readPlainText(file);
  }
}
