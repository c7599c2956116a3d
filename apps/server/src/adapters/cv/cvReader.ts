import { availableParallelism } from 'node:os';
import { LIMITS } from '@hiredeck/contract';
import { createReaderPool, type PoolLimits } from './readerPool';
import { unreadable, type CvReading } from './reading';

export type { CvReading };

export interface CvReader {
  /**
   * A bad file never rejects; it gives a reason. It rejects only when the reader itself can't start or was closed,
   * which is worth a retry. With `ocr` set, the outcome is never `needs_ocr`.
   */
  read(bytes: Uint8Array, options: { ocr: boolean }): Promise<CvReading>;
  close(): Promise<void>;
}

const MEGABYTE = 1024 * 1024;
const DOCUMENT_LIMITS: PoolLimits = {
  processes: availableParallelism() > 2 ? 2 : 1,
  timeMs: 60_000,
  memoryBytes: 640 * MEGABYTE,
  idleMs: 60_000,
};
const SCAN_LIMITS: PoolLimits = {
  processes: 1,
  timeMs: 6 * 60_000,
  memoryBytes: 1200 * MEGABYTE,
  idleMs: 15_000,
};

export function createCvReader(limits: Partial<PoolLimits> = {}): CvReader {
  const documents = createReaderPool({ ...DOCUMENT_LIMITS, ...limits });
  // Scans take seconds a page, so they queue apart from ordinary CVs.
  const scans = createReaderPool({ ...SCAN_LIMITS, ...limits });

  return {
    async read(bytes, { ocr }) {
      if (bytes.length === 0) return unreadable('empty');
      if (bytes.length > LIMITS.cvBytes) return unreadable('tooBig');
      const reading = await documents.run({ bytes, ocr: false });
      return reading.outcome === 'needs_ocr' && ocr ? scans.run({ bytes, ocr }) : reading;
    },
    async close() {
      await Promise.all([documents.close(), scans.close()]);
    },
  };
}
