import { Readable } from 'node:stream';
import { checkedKey, isFileKey, type FileStore } from './fileStore';
import { checkRoundTrip } from './roundTrip';
import { createS3Sender, expectSuccess, xmlValues, type S3Sender, type S3Settings } from './s3Requests';

export type { S3Settings };

/** A long file goes up in parts, so that a video is never held in memory whole. The protocol's least is 5 MB. */
export const PART_BYTES = 8 * 1024 * 1024;

export function createS3Store(settings: S3Settings): FileStore {
  const send = createS3Sender(settings);

  const store: FileStore = {
    async put(key, source) {
      checkedKey(key);
      const parts = inParts(source instanceof Uint8Array ? [source] : source);
      try {
        const first = (await parts.next()).value ?? Buffer.alloc(0);
        if (first.length < PART_BYTES) await expectSuccess(await send('PUT', key, { body: first }));
        else await uploadInParts(send, key, first, parts);
      } finally {
        await parts.return();
      }
    },

    async read(key, range) {
      const headers = range && { range: `bytes=${range.start}-${range.end}` };
      const response = await send('GET', checkedKey(key), { headers });
      if (response.ok) return Readable.from(response.body ?? [], { objectMode: false });
      await expectSuccess(response, 'NoSuchKey');
      return null;
    },

    async remove(key) {
      await expectSuccess(await send('DELETE', checkedKey(key)), 'NoSuchKey');
    },

    async *keys() {
      let next: string | undefined;
      do {
        const query = { 'list-type': '2', ...(next && { 'continuation-token': next }) };
        const page = await expectSuccess(await send('GET', '', { query }));
        yield* (await xmlValues(page, 'Key')).filter(isFileKey);
        [next] = await xmlValues(page, 'NextContinuationToken');
      } while (next);
    },

    check: () => checkRoundTrip(store, `the bucket "${settings.bucket}" at ${settings.endpoint}`),
  };
  return store;
}

async function* inParts(
  source: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): AsyncGenerator<Buffer, void> {
  let held: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of source) {
    held.push(chunk);
    size += chunk.length;
    if (size < PART_BYTES) continue;
    yield Buffer.concat(held);
    held = [];
    size = 0;
  }
  if (size > 0) yield Buffer.concat(held);
}

async function uploadInParts(
  send: S3Sender,
  key: string,
  first: Buffer,
  rest: AsyncIterable<Buffer>,
): Promise<void> {
  const opened = await expectSuccess(await send('POST', key, { query: { uploads: '' } }));
  const [uploadId = ''] = await xmlValues(opened, 'UploadId');
  const receipts: string[] = [];

  async function uploadPart(body: Buffer): Promise<void> {
    const partNumber = String(receipts.length + 1);
    const response = await send('PUT', key, { query: { partNumber, uploadId }, body });
    await expectSuccess(response);
    receipts.push(
      `<Part><PartNumber>${partNumber}</PartNumber><ETag>${response.headers.get('etag')}</ETag></Part>`,
    );
  }

  try {
    await uploadPart(first);
    for await (const part of rest) await uploadPart(part);
    const body = Buffer.from(`<CompleteMultipartUpload>${receipts.join('')}</CompleteMultipartUpload>`);
    await expectSuccess(await send('POST', key, { query: { uploadId }, body }));
  } catch (error) {
    await send('DELETE', key, { query: { uploadId } })
      .then(expectSuccess)
      .catch(() => {});
    throw error;
  }
}
