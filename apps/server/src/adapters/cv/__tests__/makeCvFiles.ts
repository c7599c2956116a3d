import { PDFDocument } from '@cantoo/pdf-lib';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { createRequire } from 'node:module';

/** A PDF with one page for each string of drawing commands. Font /F1 is Helvetica; `toUnicode` remaps its bytes. */
export function makeDrawnPdf(pages: string[], toUnicode = ''): Buffer {
  const stream = (data: string) => `<</Length ${data.length}>>\nstream\n${data}\nendstream`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((_, index) => `${5 + index * 2} 0 R`).join(' ')}]>>`,
    `<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding${toUnicode && '/ToUnicode 4 0 R'}>>`,
    stream(`begincmap 1 begincodespacerange <00> <FF> endcodespacerange ${toUnicode} endcmap`),
    ...pages.flatMap((drawing, index) => [
      `<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Resources<</Font<</F1 3 0 R>>>>/Contents ${6 + index * 2} 0 R>>`,
      stream(drawing),
    ]),
  ];
  let file = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${file.length}\n%%EOF\n`;
  return Buffer.from(file + table + trailer, 'latin1');
}

/** Draws a line of text, `y` points from the top of the page. */
export function drawText(text: string, x: number, y: number): string {
  return `BT /F1 10 Tf ${x} ${842 - y} Td <${iconv.encode(text, 'cp1252').toString('hex')}> Tj ET\n`;
}

function textPages(text: string): string[] {
  const lines = text.split('\n').flatMap((line) => line.match(/\S.{0,79}(?=\s|$)|\S{80}/g) ?? ['']);
  return Array.from({ length: Math.ceil(lines.length / 50) }, (_, page) =>
    lines
      .slice(page * 50, (page + 1) * 50)
      .map((line, row) => drawText(line, 40, 50 + row * 14))
      .join(''),
  );
}

/** Wraps and pages Western European text. */
export function makePdf(text: string): Buffer {
  return makeDrawnPdf(textPages(text));
}

export function makePrivateUsePdf(text: string): Buffer {
  return makeDrawnPdf(textPages(text), '1 beginbfrange <21> <FF> <E021> endbfrange');
}

/** With an empty password the file opens freely and only editing is locked. */
export async function makeLockedPdf(text: string, userPassword = 'secret'): Promise<Buffer> {
  const document = await PDFDocument.load(makePdf(text));
  document.encrypt({ userPassword, ownerPassword: 'owner' });
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

/** A PNG of typed lines, in a font from a package so that it is the same on every machine. */
export function makePhoto(text: string, { upsideDown = false } = {}): Buffer {
  const font = createRequire(import.meta.url).resolve('pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf');
  GlobalFonts.registerFromPath(font, 'Typed');
  const canvas = createCanvas(800, 260);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, 800, 260);
  if (upsideDown) context.setTransform(-1, 0, 0, -1, 800, 260);
  context.fillStyle = 'black';
  context.font = '24px Typed';
  text.split('\n').forEach((line, row) => context.fillText(line, 40, 60 + row * 40));
  return canvas.toBuffer('image/png');
}

export async function makeScannedPdf(text: string): Promise<Buffer> {
  const document = await PDFDocument.create();
  const scan = await document.embedPng(new Uint8Array(makePhoto(text)));
  document.addPage([595, 842]).drawImage(scan, { x: 100, y: 650, width: 400, height: 130 });
  return Buffer.from(await document.save());
}

export function makeZip(entries: Record<string, string>): Buffer {
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(entries).map(([name, text]) => [name, strToU8(text)]))),
  );
}

export function wordParagraphs(text: string): string {
  const lines = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').split('\n');
  return lines.map((line) => `<w:p><w:r><w:t xml:space="preserve">${line}</w:t></w:r></w:p>`).join('');
}

export interface DocxParts {
  text?: string;
  table?: string[][];
  header?: string;
  /** Raw markup, added to the end of the body. */
  xml?: string;
}

export function makeDocx(content: string | DocxParts): Buffer {
  const {
    text = '',
    table,
    header,
    xml = '',
  }: DocxParts = typeof content === 'string' ? { text: content } : content;
  const namespace = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';
  const rows = table?.map(
    (row) => `<w:tr>${row.map((cell) => `<w:tc>${wordParagraphs(cell)}</w:tc>`).join('')}</w:tr>`,
  );
  const body = wordParagraphs(text) + (rows ? `<w:tbl>${rows.join('')}</w:tbl>` : '') + xml;
  const type = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml';
  return makeZip({
    '[Content_Types].xml': `<Types><Override PartName="/word/document.xml" ContentType="${type}"/></Types>`,
    'word/document.xml': `<w:document ${namespace}><w:body>${body}</w:body></w:document>`,
    ...(header && { 'word/header1.xml': `<w:hdr ${namespace}>${wordParagraphs(header)}</w:hdr>` }),
  });
}
