import { del, get, set } from 'idb-keyval';
import type { LocalFile } from './LocalFile';

async function contentOf(file: LocalFile): Promise<Blob> {
  const content = file.keptAs ? await get<Blob>(file.keptAs) : await (await fetch(file.uri)).blob();
  if (!content) throw new Error('The kept file is gone.');
  return content;
}

/** Copies a picked file into IndexedDB, since its object URL ends with the page. */
export async function keepFile(file: LocalFile, name: string): Promise<void> {
  await set(name, new Blob([await (await contentOf(file)).arrayBuffer()], { type: file.mimeType }));
}

export function dropFile(name: string): Promise<void> {
  return del(name);
}

export async function appendFile(form: FormData, field: string, file: LocalFile): Promise<void> {
  form.append(field, await contentOf(file), file.name);
}
