import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { LIMITS } from '@hiredeck/contract';
import type { Canvas } from '@napi-rs/canvas';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { countLetters, isScrambled, readingOf } from '../cleanText';
import { unreadable, type CvReading } from '../reading';
import { SCAN_PIXELS, withOcr } from './ocr';
import { actualTextOf, withGlyphsNamed } from './pdfActualText';
import { mendGlyphs } from './pdfGlyphs';
import { pageText, type TextRun } from './pdfLayout';

type PdfLibrary = typeof import('pdfjs-dist/legacy/build/pdf.mjs');

/** A scanner app's stamp or a page number is fewer letters than this. */
const LEAST_TYPED_LETTERS = 80;
/** More shapes than a page's rules and boxes: letters saved as outlines. */
const LEAST_OUTLINED_SHAPES = 30;
/** No new page is started after this, so that a long scan gives its first pages and not a time-out. */
const OCR_BUDGET_MS = 4 * 60_000;

interface Page {
  page: PDFPageProxy;
  text: string;
}

export async function readPdf(file: Uint8Array, ocr: boolean): Promise<CvReading> {
  const library = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const assets = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
  // The copy is only an improvement: a locked or untidy file is read as it came.
  const named = await withGlyphsNamed(file).catch(() => null);
  const loading = library.getDocument({
    data: named ?? new Uint8Array(file),
    cMapUrl: `${assets}/cmaps/`,
    standardFontDataUrl: `${assets}/standard_fonts/`,
    wasmUrl: `${assets}/wasm/`,
    verbosity: library.VerbosityLevel.ERRORS,
  });
  try {
    const document = await loading.promise;
    const pages = await typedPages(library, document);
    return await readPages(library, pages, document.numPages > pages.length, ocr);
  } catch (error) {
    if (error instanceof Error && error.name === 'PasswordException') return unreadable('locked');
    throw error;
  } finally {
    await loading.destroy();
  }
}

async function typedPages(library: PdfLibrary, document: PDFDocumentProxy): Promise<Page[]> {
  const pages: Page[] = [];
  for (let number = 1; number <= Math.min(document.numPages, LIMITS.cvPages); number++) {
    const page = await document.getPage(number);
    pages.push({ page, text: mendGlyphs(pageText(await textRuns(library, page))) });
  }
  return pages;
}

async function readPages(
  library: PdfLibrary,
  pages: Page[],
  hasMore: boolean,
  ocr: boolean,
): Promise<CvReading> {
  const wholeText = (): string => pages.map(({ text }) => text).join('\n\n');
  let cutShort = hasMore;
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
  const { items } = await page.getTextContent({ includeMarkedContent: true });
  const runs: TextRun[] = [];
  let actualText: string | undefined;
  for (const item of items) {
    if (!('str' in item)) {
      actualText = actualTextOf('tag' in item && item.tag);
      continue;
    }
    const [, , skew = 0, height = 0, x = 0, y = 0]: number[] = Util.transform(transform, item.transform);
    const isGlyphs = item.str.trim() !== '';
    const text = isGlyphs ? (actualText ?? item.str) : item.str;
    runs.push({ text, x, y, width: item.width, size: Math.hypot(skew, height) || 1 });
    // The stated letters stand for the whole span, however many runs it has.
    if (isGlyphs && actualText) actualText = '';
  }
  return runs;
}

async function anyIsPictured({ OPS }: PdfLibrary, pages: Page[]): Promise<boolean> {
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
