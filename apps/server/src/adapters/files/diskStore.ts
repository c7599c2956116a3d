import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { Readable } from 'node:stream';
import { checkedKey, isFileKey, type FileStore } from './fileStore';
import { checkRoundTrip } from './roundTrip';

const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

export function createDiskStore(folder: string): FileStore {
  const root = resolve(folder);
  const unfinished = join(root, '.unfinished');
  const pathOf = (key: string): string => join(root, checkedKey(key));
  let swept: Promise<void> | undefined;

  const store: FileStore = {
    async put(key, source) {
      // A source that fails before writing starts would otherwise crash the process; writeFile reports it.
      if (source instanceof Readable) source.on('error', () => {});
      const path = pathOf(key);
      const draft = join(unfinished, randomUUID());
      await makeFolder(unfinished);
      await (swept ??= removeAbandoned(unfinished).catch(() => {}));
      try {
        await writeFile(draft, source, { flush: true, mode: 0o600 });
        await makeFolder(dirname(path));
        await rename(draft, path);
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      }
      await syncFolder(dirname(path));
    },

    async read(key, range) {
      const file = await unlessMissing(open(pathOf(key)));
      return file ? file.createReadStream(range) : null;
    },

    async remove(key) {
      await rm(pathOf(key), { force: true });
    },

    async *keys() {
      for (const entry of (await unlessMissing(readdir(root, { withFileTypes: true }))) ?? []) {
        if (!entry.isDirectory()) continue;
        const names = await readdir(join(root, entry.name));
        yield* names.map((name) => `${entry.name}/${name}`).filter(isFileKey);
      }
    },

    check: () => checkRoundTrip(store, root),
  };
  return store;
}

/** A new folder survives a power cut only once its parent is synced. */
async function makeFolder(path: string): Promise<void> {
  const firstMade = await mkdir(path, { recursive: true, mode: 0o700 });
  if (!firstMade) return;
  for (let made = path; made.length >= firstMade.length; made = dirname(made))
    await syncFolder(dirname(made));
}

async function syncFolder(path: string): Promise<void> {
  // Windows can't sync a folder.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  try {
    await folder.sync();
  } finally {
    await folder.close();
  }
}

/** Clears what a killed process left half written. Newer drafts may belong to another process. */
async function removeAbandoned(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const draft = await unlessMissing(stat(join(folder, name)));
    if (draft && Date.now() - draft.mtimeMs > ABANDONED_AFTER_MS)
      await rm(join(folder, name), { force: true });
  }
}

async function unlessMissing<T>(work: Promise<T>): Promise<T | null> {
  try {
    return await work;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}
