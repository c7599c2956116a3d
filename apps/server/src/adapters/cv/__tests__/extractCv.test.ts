import { LIMITS } from '@hiredeck/contract';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { extractCv } from '../extractCv';
import { MOST_UNPACKED_BYTES } from '../formats/officeZip';
import { rtfText } from '../formats/rtf';
import { unreadable } from '../reading';
import * as files from './makeCvFiles';

const { drawText, makeDocx, makeDrawnPdf, makePdf, makeZip, wordParagraphs } = files;
const read = (bytes: Uint8Array) => extractCv(bytes, false);
const whole = (text: string) => ({ outcome: 'read', text, truncated: false });

describe('PDF', () => {
  const left = ['Skills', 'Wound', 'care and triage', 'First aid', 'Venepuncture', 'Driving licence'];
  const right = [
    'Experience',
    'Led a team in project',
    'management on a ward',
    'Trained staff',
    'Kept notes',
    'Audits',
  ];

  it('reads one column', async () => {
    expect(await read(makePdf('Zoë O’Neil\nC++ (and C#)'))).toEqual(whole('Zoë O’Neil\nC++ (and C#)'));
  });

  it('reads two columns one after the other, in whatever order they were drawn', async () => {
    const [a, b] = [left, right].map((lines, side) =>
      lines.map((line, row) => drawText(line, 40 + side * 200, 60 + row * 14)),
    );
    const across = a.flatMap((line, row) => [line, b[row]]);
    for (const order of [[...a, ...b], [...b, ...a], across]) {
      expect(await read(makeDrawnPdf([order.join('')]))).toEqual(
        whole(`${left.join('\n')}\n\n${right.join('\n')}`),
      );
    }
  });

  it('keeps dates beside the jobs they belong to', async () => {
    const rows = right.map((job, row) => [`${2010 + row} - ${2011 + row}`, job]);
    const drawing = rows.map(
      ([dates, job], row) => drawText(dates, 40, 60 + row * 14) + drawText(job, 200, 60 + row * 14),
    );
    expect(await read(makeDrawnPdf([drawing.join('')]))).toEqual(
      whole(rows.map((row) => row.join(' ')).join('\n')),
    );
  });

  it('puts headings that were drawn first above their sections', async () => {
    const drawing = Object.entries({ Skills: 60, Education: 140, Welding: 100, Diploma: 180 });
    const pdf = makeDrawnPdf([drawing.map(([text, y]) => drawText(text, 40, y)).join('')]);
    expect(await read(pdf)).toEqual(whole('Skills\n\nWelding\n\nEducation\n\nDiploma'));
  });

  it.each([
    ['a ligature character', '(Certi#ed) Tj', 'FB01', 'Certified'],
    ['an unnamed glyph', '(Certi) Tj /Span<</ActualText (fi) >> BDC (#) Tj EMC (ed) Tj', '0000', 'Certified'],
    ["Calibri's ligature", '(Cer#fied) Tj', '019F', 'Certified'],
    ['a soft hyphen', '(hands#on) Tj', '00AD', 'hands-on'],
    ['a loose accent', '(Jos#e) Tj', '02C7', 'Josě'],
  ])('mends a word written with %s', async (_, drawing, character, word) => {
    const pdf = makeDrawnPdf(
      [`BT /F1 10 Tf 40 800 Td ${drawing} ET`],
      `1 beginbfchar\n<0023> <${character}>\nendbfchar`,
    );
    expect(await read(pdf)).toEqual(whole(word));
  });

  it('gives the reason for a password or private-use characters', async () => {
    expect(await read(await files.makeLockedPdf('Python'))).toEqual(unreadable('locked'));
    expect(await read(files.makePrivateUsePdf('Python and SQL'))).toEqual(unreadable('scrambled'));
  });

  it('reads a file that is locked only against editing', async () => {
    expect(await read(await files.makeLockedPdf('Python', ''))).toEqual(whole('Python'));
  });

  it('stops at the page limit', async () => {
    const pages = Array.from({ length: LIMITS.cvPages + 1 }, (_, page) =>
      drawText(`Page ${page + 1}`, 40, 60),
    );
    expect(await read(makeDrawnPdf(pages))).toMatchObject({
      text: expect.stringMatching(/Page 50$/),
      truncated: true,
    });
  });

  it('tells a scan from a blank page', async () => {
    expect(await read(await files.makeScannedPdf('Python'))).toEqual({ outcome: 'needs_ocr' });
    expect(await read(makeDrawnPdf(['']))).toEqual(unreadable('empty'));
  });
});

describe('word processor files', () => {
  it('reads a DOCX header first and keeps table cells apart', async () => {
    const docx = makeDocx({ header: "Zoë O'Neil", text: 'R&D', table: [['Python', 'SQL']] });
    expect(await read(docx)).toEqual(whole("Zoë O'Neil\n\nR&D\nPython\nSQL"));
  });

  it('reads text boxes once and content controls, without deleted text or field codes', async () => {
    const box = `<w:txbxContent>${wordParagraphs('Boxed')}</w:txbxContent>`;
    const xml = `<w:p><w:r><w:t>Be</w:t></w:r><w:r><w:t>fore</w:t><mc:Choice>${box}</mc:Choice><mc:Fallback>${box}</mc:Fallback></w:r>
      <w:del><w:r><w:t>Gone</w:t></w:r></w:del><w:r><w:instrText>HYPERLINK</w:instrText></w:r></w:p>
      <w:sdt><w:sdtContent>${wordParagraphs('Controlled')}</w:sdtContent></w:sdt>`;
    expect(await read(makeDocx({ xml }))).toEqual(whole('Before\nBoxed\nControlled'));
  });

  it('reads ODT, and names a password', async () => {
    const odt = {
      mimetype: 'application/vnd.oasis.opendocument.text',
      'content.xml':
        '<o><text:h>Skills</text:h><text:p>Py<text:span>thon</text:span><text:s/>SQL</text:p></o>',
    };
    expect(await read(makeZip(odt))).toEqual(whole('Skills\nPython SQL'));
    const locked = makeZip({ ...odt, 'META-INF/manifest.xml': '<manifest:encryption-data/>' });
    expect(await read(locked)).toEqual(unreadable('locked'));
  });

  it('names the password on a Word file', async () => {
    const container = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');
    const locked = Buffer.concat([container, Buffer.from('EncryptedPackage', 'utf16le')]);
    expect(await read(locked)).toEqual(unreadable('locked'));
  });

  it('refuses a zip that unpacks past the cap', async () => {
    const bomb = makeZip({ 'word/document.xml': ' '.repeat(MOST_UNPACKED_BYTES + 1) });
    expect(await read(bomb)).toEqual(unreadable('tooComplex'));
  });

  it('reads RTF in its code pages, with cells and text boxes', async () => {
    const rtf = String.raw`{\rtf1\ansi{\fonttbl{\f0 Arial;}{\f1\fcharset204 Arial;}}{\*\generator Writer}Zo\'eb {\f1 \'c0\'ed\'ed\'e0}\par
Python\cell SQL\cell{\shp{\*\shpinst{\sp{\sn fill}}{\shptxt Boxed}}}}`;
    expect(await read(Buffer.from(rtf))).toEqual(whole('Zoë Анна\nPython\nSQL\n\nBoxed'));
  });

  it('gives back any text written as RTF, each character once', () => {
    const escape = (unit: string) =>
      /[\w ]/.test(unit) ? unit : `\\u${(unit.charCodeAt(0) << 16) >> 16}\\'3f`;
    const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(rtfText(`{\\rtf1 ${text.split('').map(escape).join('')}}`)).toBe(text);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('plain text', () => {
  const cv =
    'Zoë Müller\nSenior nurse at the café’s clinic, with ten years in wound care and the training of staff.';

  it.each(['utf8', 'utf16le', 'utf16be'])('reads %s', async (encoding) => {
    const bytes = iconv.encode(cv.replace('\n', '\r\n'), encoding, { addBOM: encoding.startsWith('utf16') });
    expect(await read(bytes)).toEqual(whole(cv));
  });

  it('gives a reason for Windows-1252 text, whose accented letters would be lost', async () => {
    expect(await read(iconv.encode(cv, 'cp1252'))).toEqual(unreadable('encoding'));
  });

  it('gives back any text in UTF-8, however short', async () => {
    const words = fc.array(fc.constantFrom('Zoë', 'SQL', 'Müller', '李', 'é', 'Анна', 'BMW', 'MZ', 'C++'), {
      minLength: 1,
    });
    const property = fc.asyncProperty(words, async (chosen) => {
      expect(await read(Buffer.from(chosen.join(' ')))).toEqual(whole(chosen.join(' ')));
    });
    await fc.assert(property, { seed: 1 });
  });

  it('drops NULs and stops at the character limit', async () => {
    expect(await read(Buffer.from(`${cv}\0 SQL`))).toEqual(whole(`${cv} SQL`));
    const long = await read(Buffer.from('words '.repeat(100_000)));
    expect(long).toMatchObject({
      truncated: true,
      text: 'words '.repeat(100_000).slice(0, LIMITS.cvCharacters),
    });
  });

  it('turns away other kinds of file', async () => {
    const binary = Buffer.from(Array.from({ length: 2000 }, (_, index) => (index * 37) % 256));
    for (const file of [binary, Buffer.from('<!DOCTYPE html><p>CV'), makeZip({ 'a.txt': 'CV' })]) {
      expect(await read(file)).toEqual(unreadable('unsupported'));
    }
  });
});

it('gives storable text or a reason for any damaged file', async () => {
  const samples = fc.constantFrom(
    makePdf('Python'),
    makeDocx('Python'),
    Buffer.from('{\\rtf1 Py\\u0?thon\\bin1 x}'),
  );
  const property = fc.asyncProperty(samples, fc.nat(), fc.uint8Array(), async (sample, place, noise) => {
    const damaged = Buffer.from(sample);
    Buffer.from(noise).copy(damaged, place % sample.length);
    const reading = await read(damaged);
    if (reading.outcome === 'read') expect(reading.text).not.toMatch(/\0|\p{Cs}/u);
    else expect(reading).toEqual({ outcome: 'unreadable', reason: expect.stringMatching(/\.$/) });
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
