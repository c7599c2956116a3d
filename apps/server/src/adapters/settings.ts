import { readChannelSettings, type ChannelSettings } from './channels/settings';
import type { Environment } from './environment';
import { readFileStoreSettings, type FileStoreSettings } from './files/settings';
import { readSignInSettings, type SignInSettings } from './sign-in/settings';

export interface AdapterSettings {
  signIn: SignInSettings | null;
  files: FileStoreSettings;
  channels: ChannelSettings | null;
}

export function readAdapterSettings(env: Environment): AdapterSettings {
  return {
    signIn: readSignInSettings(env),
    files: readFileStoreSettings(env),
    channels: readChannelSettings(env),
  };
}
