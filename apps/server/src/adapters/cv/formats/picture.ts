import { readingOf } from '../cleanText';
import { unreadable, type CvReading } from '../reading';
import { withOcr } from './ocr';

export async function readPicture(file: Buffer): Promise<CvReading> {
  const { loadImage } = await import('@napi-rs/canvas');
  const picture = await loadImage(file);
  const text = await withOcr((recognise) => recognise(picture));
  return text ? readingOf(text) : unreadable('illegible');
}
