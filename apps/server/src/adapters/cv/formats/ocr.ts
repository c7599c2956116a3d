import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Canvas, Image } from '@napi-rs/canvas';
import type { Worker } from 'tesseract.js';

/** The longer side of a page as it is recognised: about 210 dots an inch on A4. */
export const SCAN_PIXELS = 2500;

const SURE_CONFIDENCE = 65;
const LEAST_CONFIDENCE = 45;
const QUARTER_TURNS = [0, 1, 3, 2];

/** Gives an empty string when nothing legible is found. */
type Recognise = (page: Canvas | Image) => Promise<string>;

/** The English model ships in a package, so nothing is downloaded. */
export async function withOcr<T>(work: (recognise: Recognise) => Promise<T>): Promise<T> {
  const { createWorker, OEM, PSM } = (await import('tesseract.js')).default;
  const models = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng/package.json'));
  const engine = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: join(models, '4.0.0_best_int'),
    cacheMethod: 'none',
    // A failure also rejects the call that caused it; without a handler it would end the process.
    errorHandler: () => {},
  });
  try {
    // The default mode reads straight across columns.
    await engine.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
    return await work((page) => recogniseAnyWayUp(engine, page));
  } finally {
    await engine.terminate();
  }
}

async function recogniseAnyWayUp(engine: Worker, page: Canvas | Image): Promise<string> {
  let best = { text: '', confidence: LEAST_CONFIDENCE };
  for (const turns of QUARTER_TURNS) {
    const { data } = await engine.recognize(await prepare(page, turns), { rotateAuto: true });
    if (data.confidence > best.confidence && data.text.trim()) best = data;
    if (best.confidence >= SURE_CONFIDENCE) break;
  }
  return best.text;
}

async function prepare(page: Canvas | Image, quarterTurns: number): Promise<Buffer> {
  const { createCanvas } = await import('@napi-rs/canvas');
  const scale = Math.min(2, SCAN_PIXELS / Math.max(page.width, page.height));
  const [width, height] = [Math.ceil(page.width * scale), Math.ceil(page.height * scale)];
  const canvas = quarterTurns % 2 ? createCanvas(height, width) : createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((quarterTurns * Math.PI) / 2);
  context.imageSmoothingQuality = 'high';
  context.drawImage(page, -width / 2, -height / 2, width, height);
  return canvas.encode('jpeg', 95);
}
