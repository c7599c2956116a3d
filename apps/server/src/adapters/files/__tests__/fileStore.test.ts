import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import type { FileStore } from '../fileStore';
import { createS3Store, PART_BYTES } from '../s3Store';
import { createFileStore, readFileStoreSettings } from '../settings';
import { startLoopbackS3 } from './loopbackS3';

let s3: Awaited<ReturnType<typeof startLoopbackS3>>;
let dataDir: string;

beforeEach(async () => {
  s3 = await startLoopbackS3();
  dataDir = await mkdtemp(join(tmpdir(), 'hiredeck-files-'));
});

afterEach(async () => {
  s3.close();
  await rm(dataDir, { recursive: true });
});

describe.each(['disk', 's3'] as const)('the %s store', (kind) => {
  let store: FileStore;
  const keys = async () => (await Readable.from(store.keys()).toArray()).sort();

  beforeEach(() => {
    store = createFileStore({ kind, ...s3.settings }, dataDir);
  });

  it('gives back a file or a range of it, until it is removed', async () => {
    await store.put('w/a', Buffer.from('0123456789'));
    expect(await text((await store.read('w/a'))!)).toBe('0123456789');
    expect(await text((await store.read('w/a', { start: 2, end: 4 }))!)).toBe('234');
    await store.remove('w/a');
    await store.remove('w/a');
    expect(await store.read('w/a')).toBeNull();
  });

  it.each([0, PART_BYTES, PART_BYTES + 5])('keeps a stream of %i bytes', async (size) => {
    const bytes = randomBytes(size);
    await store.put('w/a', Readable.from([bytes.subarray(0, PART_BYTES), bytes.subarray(PART_BYTES)]));
    expect((await buffer((await store.read('w/a'))!)).equals(bytes)).toBe(true);
  });

  it('keeps the old file, and nothing else, when an upload breaks off', async () => {
    await store.put('w/a', Buffer.from('old'));
    async function* breaksOff() {
      yield Buffer.alloc(PART_BYTES);
      throw new Error('Connection lost');
    }
    await expect(store.put('w/a', Readable.from(breaksOff()))).rejects.toThrow('Connection lost');
    await expect(store.put('w/b', new Readable().destroy(new Error('Gone')))).rejects.toThrow('Gone');
    expect(await text((await store.read('w/a'))!)).toBe('old');
    expect(await keys()).toEqual(['w/a']);
    expect(kind === 's3' ? [...s3.uploads] : await readdir(join(dataDir, 'files/.unfinished'))).toEqual([]);
  });

  it('lists every key, and none from its own check', async () => {
    expect(await keys()).toEqual([]);
    const stored = ['v/a', 'v/b', 'w/a', 'w/b', 'w/c'];
    await Promise.all(stored.map((key) => store.put(key, Buffer.from(key))));
    await store.check();
    expect(await keys()).toEqual(stored);
  });

  it.each(['../a', 'w/..', 'a', 'w/a/b', 'w/a?acl'])('refuses the key %s', async (key) => {
    await expect(store.put(key, Buffer.from('x'))).rejects.toThrow('file key');
    await expect(store.read(key)).rejects.toThrow('file key');
  });
});

it('says what an S3 store refused, and never takes a wrong bucket for a missing file', async () => {
  await expect(createS3Store({ ...s3.settings, accessKeyId: 'other' }).check()).rejects.toThrow(
    'InvalidAccessKeyId',
  );
  await expect(createS3Store({ ...s3.settings, bucket: 'other' }).read('w/a')).rejects.toThrow(
    'NoSuchBucket',
  );
});

it('uses the disk unless S3 is set, and names a missing or wrong setting', () => {
  const env = { S3_ENDPOINT: `${s3.settings.endpoint}/`, S3_BUCKET: 'cvs', S3_ACCESS_KEY_ID: 'hiredeck' };
  const complete = { ...env, S3_SECRET_ACCESS_KEY: 'secret' };
  expect(readFileStoreSettings({})).toEqual({ kind: 'disk' });
  expect(readFileStoreSettings(complete)).toEqual({ kind: 's3', ...s3.settings });
  expect(() => readFileStoreSettings(env)).toThrow('also set S3_SECRET_ACCESS_KEY');
  expect(() => readFileStoreSettings({ ...complete, S3_ENDPOINT: 'files:8333' })).toThrow('S3_ENDPOINT');
});
