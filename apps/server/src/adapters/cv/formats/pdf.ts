import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { LIMITS } from '@hiredeck/contract';
import type { Canvas } from '@napi-rs/canvas';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { countLetters, isScrambled, readingOf } from '../cleanText';
import { unreadable, type CvReading } from '../reading';
import { SCAN_PIXELS, withOcr } from './ocr';
import { pageText, type TextRun } from './pdfLayout';

type PdfLibrary = typeof import('pdfjs-dist/legacy/build/pdf.mjs');

/** A scanner app's stamp or a page number is fewer letters than this. */
const LEAST_TYPED_LETTERS = 80;
/** More shapes than a page's rules and boxes: letters saved as outlines. */
const LEAST_OUTLINED_SHAPES = 30;
/** No new page is started after this, so that a long scan gives its first pages and not a time-out. */
const OCR_BUDGET_MS = 4 * 60_000;

export async function readPdf(file: Buffer, ocr: boolean): Promise<CvReading> {
  const library = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const assets = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
  const loading = library.getDocument({
    data: new Uint8Array(file),
    cMapUrl: `${assets}/cmaps/`,
    standardFontDataUrl: `${assets}/standard_fonts/`,
    wasmUrl: `${assets}/wasm/`,
    verbosity: library.VerbosityLevel.ERRORS,
  });
  try {
    return await readPages(library, await loading.promise, ocr);
  } catch (error) {
    if (error instanceof Error && error.name === 'PasswordException') return unreadable('locked');
    throw error;
  } finally {
    await loading.destroy();
  }
}

async function readPages(library: PdfLibrary, document: PDFDocumentProxy, ocr: boolean): Promise<CvReading> {
  const pages: { page: PDFPageProxy; text: string }[] = [];
  for (let number = 1; number <= Math.min(document.numPages, LIMITS.cvPages); number++) {
    const page = await document.getPage(number);
    pages.push({ page, text: pageText(await textRuns(library, page)) });
  }
  const wholeText = (): string => pages.map(({ text }) => text).join('\n\n');
  let cutShort = document.numPages > pages.length;
  if (isScrambled(wholeText())) return unreadable('scrambled');

  const sparse = pages.filter(({ text }) => countLetters(text) < LEAST_TYPED_LETTERS);
  // A typed CV with a scanned certificate after it is read at once, without the certificate.
  if (sparse[0] !== pages[0] && sparse.length <= pages.length / 2) return readingOf(wholeText(), cutShort);
  if (!(await anyIsPictured(library, sparse))) return readingOf(wholeText(), cutShort);
  if (!ocr) return { outcome: 'needs_ocr' };

  const stopAt = Date.now() + OCR_BUDGET_MS;
  await withOcr(async (recognise) => {
    for (const scanned of sparse) {
      if (Date.now() > stopAt) {
        cutShort = true;
        return;
      }
      const text = await recognise(await drawPage(scanned.page));
      if (countLetters(text) > countLetters(scanned.text)) scanned.text = text;
    }
  });
  return countLetters(wholeText()) > 0 ? readingOf(wholeText(), cutShort) : unreadable('illegible');
}

async function textRuns({ Util }: PdfLibrary, page: PDFPageProxy): Promise<TextRun[]> {
  const { transform } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items
    .filter((item) => 'str' in item)
    .map((item) => {
      const [, , skew = 0, height = 0, x = 0, y = 0]: number[] = Util.transform(transform, item.transform);
      return { text: item.str, x, y, width: item.width, size: Math.hypot(skew, height) || 1 };
    });
}

async function anyIsPictured({ OPS }: PdfLibrary, pages: { page: PDFPageProxy }[]): Promise<boolean> {
  const pictures = [OPS.paintImageXObject, OPS.paintInlineImageXObject, OPS.paintImageMaskXObject];
  for (const { page } of pages) {
    const { fnArray: steps } = await page.getOperatorList();
    page.cleanup();
    if (steps.some((step) => pictures.includes(step))) return true;
    if (steps.filter((step) => step === OPS.constructPath).length >= LEAST_OUTLINED_SHAPES) return true;
  }
  return false;
}

async function drawPage(page: PDFPageProxy): Promise<Canvas> {
  const { createCanvas } = await import('@napi-rs/canvas');
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: SCAN_PIXELS / Math.max(width, height) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas: canvas as never, viewport }).promise;
  page.cleanup();
  return canvas;
}
