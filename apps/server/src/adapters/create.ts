import type { Config } from '../platform/config';
import { createChannelDirectory, type ChannelDirectory } from './channels/directory';
import { createCvReader, type CvReader } from './cv/cvReader';
import type { FileStore } from './files/fileStore';
import { createFileStore } from './files/settings';
import { createGoogleVerifier } from './sign-in/google';
import type { IdentityVerifier } from './sign-in/identity';
import { createStandInVerifier } from './sign-in/standIn';

export interface Adapters {
  google: IdentityVerifier | null;
  /** Null in production mode. */
  standInSignIn: IdentityVerifier | null;
  files: FileStore;
  cvReader: CvReader;
  channels: ChannelDirectory;
}

export function createAdapters({ mode, dataDir, adapters: settings }: Config): Adapters {
  return {
    google: settings.signIn && createGoogleVerifier(settings.signIn),
    standInSignIn: mode === 'local' ? createStandInVerifier() : null,
    files: createFileStore(settings.files, dataDir),
    cvReader: createCvReader(),
    channels: createChannelDirectory(settings.channels),
  };
}

export async function closeAdapters({ cvReader }: Adapters): Promise<void> {
  await cvReader.close();
}
