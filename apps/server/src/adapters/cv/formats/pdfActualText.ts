const TAG_PREFIX = 'Actual_';
const SPAN =
  /\/Span\s*<<\s*\/ActualText\s*(?:\(((?:\\[^]|[^\\)]){1,200})\)|<([\da-fA-F]{2,400})>)\s*>>\s*BDC/g;
const SOFT_HYPHEN_GLYPH = /^(<[\da-f]{4}> ?)<00AD>$/gim;

/**
 * Chromium gives some glyphs, such as the "fi" of "Certified", no character, and states the letters in an ActualText
 * span. pdf.js reports a span's tag but not its ActualText, so this copies the file with the letters put in the tag.
 * pdf.js also drops a drawn hyphen that XeTeX maps to a soft one, so the copy maps it to a plain hyphen.
 * Null when there is nothing to recover.
 */
export async function withGlyphsNamed(file: Uint8Array): Promise<Uint8Array | null> {
  const { PDFDocument, PDFName, PDFHexString, PDFRawStream, PDFString, decodePDFRawStream } =
    await import('@cantoo/pdf-lib');
  const document = await PDFDocument.load(file, { updateMetadata: false });
  let changed = false;

  for (const [reference, stream] of document.context.enumerateIndirectObjects()) {
    if (!(stream instanceof PDFRawStream) || stream.dict.get(PDFName.of('Subtype')) === PDFName.of('Image'))
      continue;
    const drawing = Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
    const hyphenated = drawing.includes('beginbfchar')
      ? drawing.replace(SOFT_HYPHEN_GLYPH, '$1<002D>')
      : drawing;
    const tagged = hyphenated.replace(SPAN, (_, literal?: string, hex?: string) => {
      const letters = (literal ? PDFString.of(literal) : PDFHexString.of(hex ?? '')).decodeText();
      return `/${TAG_PREFIX}${Buffer.from(letters).toString('hex')} BMC`;
    });
    if (tagged === drawing) continue;
    stream.dict.delete(PDFName.of('Filter'));
    stream.dict.delete(PDFName.of('DecodeParms'));
    document.context.assign(reference, PDFRawStream.of(stream.dict, Buffer.from(tagged, 'latin1')));
    changed = true;
  }
  return changed ? document.save({ useObjectStreams: false, updateFieldAppearances: false }) : null;
}

export function actualTextOf(tag: unknown): string | undefined {
  if (typeof tag !== 'string' || !tag.startsWith(TAG_PREFIX)) return undefined;
  return Buffer.from(tag.slice(TAG_PREFIX.length), 'hex').toString();
}
