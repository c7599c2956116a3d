import { LIMITS } from '@hiredeck/contract';
import { afterEach, expect, it } from 'vitest';
import { createCvReader, type CvReader } from '../cvReader';
import { unreadable } from '../reading';
import { makeDocx, makePdf, makePhoto, makeScannedPdf } from './makeCvFiles';

const CV = 'Maria Santos\nRegistered nurse with wound care experience\nTrained new staff on a busy ward';
const typed = { ocr: false };
let reader: CvReader;

afterEach(() => reader.close());

it('gives each of many files its own text', async () => {
  reader = createCvReader();
  const texts = ['One', 'Two', 'Three', 'Four', 'Five'];
  const readings = await Promise.all(
    texts.map((text, n) => reader.read((n % 2 ? makePdf : makeDocx)(text), typed)),
  );
  expect(readings).toEqual(texts.map((text) => ({ outcome: 'read', text, truncated: false })));
});

it('refuses an empty or oversized file', async () => {
  reader = createCvReader();
  expect(await reader.read(new Uint8Array(), typed)).toEqual(unreadable('empty'));
  expect(await reader.read(new Uint8Array(LIMITS.cvBytes + 1), typed)).toEqual(unreadable('tooBig'));
});

it('reads a scan and an upside-down photo only when asked to', async () => {
  reader = createCvReader();
  for (const file of [await makeScannedPdf(CV), makePhoto(CV, { upsideDown: true })]) {
    expect(await reader.read(file, typed)).toEqual({ outcome: 'needs_ocr' });
    expect(await reader.read(file, { ocr: true })).toMatchObject({
      text: expect.stringContaining('wound care'),
    });
  }
});

it('ends a reading that passes the time cap, and starts afresh for the next', async () => {
  reader = createCvReader({ timeMs: 1, processes: 1 });
  const readings = await Promise.all([reader.read(makePdf(CV), typed), reader.read(makePdf(CV), typed)]);
  expect(readings).toEqual([unreadable('tooSlow'), unreadable('tooSlow')]);
});

it('ends a reading that passes the memory cap', async () => {
  reader = createCvReader({ memoryBytes: 1 });
  expect(await reader.read(makePdf(CV), typed)).toEqual(unreadable('tooComplex'));
});

it("doesn't blame the file when it is closed while reading", async () => {
  reader = createCvReader();
  const reading = expect(reader.read(makePdf(CV), typed)).rejects.toThrow('CV reader');
  await reader.close();
  await reading;
});
