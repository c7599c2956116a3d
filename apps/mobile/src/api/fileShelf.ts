import { Directory, File, Paths } from 'expo-file-system';
import type { LocalFile } from './LocalFile';

// Looked up by name each time: iOS moves the app's folders when the app is updated.
function shelved(name: string): File {
  return new File(Paths.document, 'outbox', name);
}

/** Copies a picked file out of the cache folder, which the system may empty at any time. */
export async function keepFile(file: LocalFile, name: string): Promise<void> {
  new Directory(Paths.document, 'outbox').create({ idempotent: true });
  await new File(file.uri).copy(shelved(name));
}

export async function dropFile(name: string): Promise<void> {
  const copy = shelved(name);
  if (copy.exists) copy.delete();
}

export async function appendFile(form: FormData, field: string, file: LocalFile): Promise<void> {
  if (file.keptAs && !shelved(file.keptAs).exists) throw new Error('The kept file is gone.');
  const uri = file.keptAs ? shelved(file.keptAs).uri : file.uri;
  // React Native's FormData streams a file from such a description.
  form.append(field, { uri, name: file.name, type: file.mimeType } as unknown as Blob);
}
