import type { Readable } from 'node:stream';

/** Both ends are included, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where CVs and videos are kept. Keys look like `<workspace id>/<file id>`. */
export interface FileStore {
  /** The file is durable once this resolves. If it rejects, what the key held before is untouched. */
  put(key: string, source: Uint8Array | Readable): Promise<void>;
  /** Null when there is no such file. A range must start inside the file. */
  read(key: string, range?: ByteRange): Promise<Readable | null>;
  /** Removing a file that isn't there is not an error. */
  remove(key: string): Promise<void>;
  keys(): AsyncIterable<string>;
  /** Rejects with a message for the operator when files can't be written and read back. */
  check(): Promise<void>;
}

const KEY_SHAPE = /^[\w-]{1,100}\/[\w-]{1,100}$/;

export function isFileKey(key: string): boolean {
  return KEY_SHAPE.test(key);
}

/** Keys become paths and URLs, so nothing but the expected shape gets through. */
export function checkedKey(key: string): string {
  if (!isFileKey(key)) throw new Error('A file key must look like "<workspace id>/<file id>".');
  return key;
}
