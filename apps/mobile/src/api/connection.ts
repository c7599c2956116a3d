import { create } from 'zustand';

export interface ServerAddress {
  /** An origin such as `https://hire.example.com`, with no trailing slash. */
  url: string;
  /** Unlocks stand-in sign-in on a server started with `npm run phone`. */
  secret?: string;
}

/** Where a call goes and who makes it. One value, so that a token can't be paired with another server. */
export interface Caller {
  server: ServerAddress;
  token?: string;
  workspaceId?: string;
}

interface Connection {
  caller: Caller;
  slowCalls: number;
  /** True while the latest call got no answer. */
  unreachable: boolean;
}

export const useConnection = create<Connection>(() => ({
  caller: { server: { url: '' } },
  slowCalls: 0,
  unreachable: false,
}));

/** Makes a link that the server gave as a path, such as a signed file URL, absolute. */
export function serverUrl(pathOrUrl: string): string {
  return pathOrUrl.startsWith('/') ? useConnection.getState().caller.server.url + pathOrUrl : pathOrUrl;
}
