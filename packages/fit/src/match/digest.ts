import { readWords, type Word } from './read-words';

export interface Application {
  cvText: string;
  /** The text of the screening answers. */
  answers: readonly string[];
  /** Name, email and phone, which never count. */
  personal: readonly string[];
}

/** The words of the CV, then of each answer. */
export function readApplication({ cvText, answers, personal }: Application): Word[][] {
  return [cvText, ...answers].map((text) => readWords(text, personal));
}

export function codesOf(words: readonly Word[]): Int32Array {
  return new Int32Array(words.map((word) => word.code));
}

/** All that scoring needs of an application, at four bytes a word. It does not depend on the job. */
export function digestApplication(application: Application): Uint8Array {
  const words = readApplication(application).flat();
  const view = new DataView(new ArrayBuffer(words.length * 4));
  words.forEach((word, index) => view.setInt32(index * 4, word.code, true));
  return new Uint8Array(view.buffer);
}

/** Reads digests into one reused buffer, so a result is good only until the next call. */
export function createDigestReader(): (digest: Uint8Array) => Int32Array {
  let codes = new Int32Array(0);
  return (digest) => {
    const count = digest.byteLength >>> 2;
    if (codes.length < count) codes = new Int32Array(count * 2);
    const view = new DataView(digest.buffer, digest.byteOffset, digest.byteLength);
    for (let index = 0; index < count; index++) codes[index] = view.getInt32(index * 4, true);
    return codes.subarray(0, count);
  };
}
