import { join } from 'node:path';
import { StartupProblem } from '../../platform/startupProblem';
import { createDiskStore } from './diskStore';
import type { FileStore } from './fileStore';
import { createS3Store, type S3Settings } from './s3Store';

export type FileStoreSettings = { kind: 'disk' } | ({ kind: 's3' } & S3Settings);

const REQUIRED = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

/** Files stay on disk unless an S3 setting is given; then all of them must be. */
export function readFileStoreSettings(env: Record<string, string | undefined>): FileStoreSettings {
  const value = (name: string): string => env[name]?.trim() ?? '';
  const missing = REQUIRED.filter((name) => !value(name));
  if (missing.length === REQUIRED.length) return { kind: 'disk' };
  if (missing.length > 0)
    throw new StartupProblem(`To keep files in an S3 store, also set ${missing.join(', ')}.`);

  const endpoint = URL.parse(value('S3_ENDPOINT'));
  if (!endpoint || !/^https?:$/.test(endpoint.protocol) || endpoint.username || endpoint.search) {
    throw new StartupProblem('S3_ENDPOINT must be a plain address such as https://files.example.com.');
  }
  if (!/^[a-z0-9][a-z0-9.-]{1,61}[a-z0-9]$/.test(value('S3_BUCKET'))) {
    throw new StartupProblem('S3_BUCKET must be 3 to 63 lower-case letters, digits, dots or hyphens.');
  }
  return {
    kind: 's3',
    endpoint: `${endpoint.origin}${endpoint.pathname}`.replace(/\/+$/, ''),
    bucket: value('S3_BUCKET'),
    region: value('S3_REGION') || 'us-east-1',
    accessKeyId: value('S3_ACCESS_KEY_ID'),
    secretAccessKey: value('S3_SECRET_ACCESS_KEY'),
  };
}

export function createFileStore(settings: FileStoreSettings, dataDir: string): FileStore {
  return settings.kind === 's3' ? createS3Store(settings) : createDiskStore(join(dataDir, 'files'));
}
