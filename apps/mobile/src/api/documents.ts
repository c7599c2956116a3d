import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from './LocalFile';

/** Opens the system's file picker. Cancelling gives an empty list. */
export async function pickDocuments(
  options: { types?: string[]; multiple?: boolean } = {},
): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({
    type: options.types,
    multiple: options.multiple,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mimeType: mimeType || 'application/octet-stream',
    size: size ?? 0,
  }));
}
