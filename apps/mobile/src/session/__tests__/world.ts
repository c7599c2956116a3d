import type { Account } from '@hiredeck/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { Refusal, stubServer, type SeenCall } from '@/test/stubServer';
import { enterSession, startSession } from '../lifecycle';
import { useSession } from '../sessionStore';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-secure-store', () => {
  let saved: string | null = null;
  return {
    getItemAsync: async () => saved,
    setItemAsync: async (_: string, value: string) => (saved = value),
  };
});
jest.mock('@/realtime/liveUpdates', () => ({ openLiveUpdates: () => () => undefined }));

export const SERVER = { url: 'https://team.example' };
export const CANDIDATE = '11111111-1111-4111-8111-111111111111';
export const server = {
  calls: [] as SeenCall[],
  expired: false,
  hasWorkspace: true,
  noteRefusal: 0,
  notes: [] as string[],
};

function account({ headers }: SeenCall): Account {
  const name = String(headers.authorization).replace('Bearer token-', '');
  const workspace_id = headers['x-workspace-id'] ?? 'acme';
  const inside = {
    member: { id: name, name, workspace_id, role: 'member' },
    workspace: { id: workspace_id },
  };
  const place = server.hasWorkspace ? inside : { member: null, workspace: null };
  return {
    user: { id: name, name, email: name },
    memberships: [],
    invites: [],
    ...place,
  } as unknown as Account;
}

const guarded = (handler: (call: SeenCall) => unknown) => (call: SeenCall) => {
  if (!onlineManager.isOnline()) throw new Refusal(0);
  if (server.expired) throw new Refusal(401);
  return handler(call);
};

export const notesSent = () =>
  server.calls
    .filter(({ name }) => name === 'addNote')
    .map(({ body, headers }) => [body.body, headers.authorization, headers['x-workspace-id']]);

beforeEach(async () => {
  Object.assign(server, { expired: false, hasWorkspace: true, noteRefusal: 0, notes: [] });
  server.calls = stubServer({
    getServerInfo: () => ({
      name: 'hiredeck',
      mode: 'local',
      google: null,
      services: { mail: 'off', sms: 'off' },
    }),
    signIn: ({ body }) => ({ token: `token-${body.id_token}` }),
    signOut: () => ({ ok: true }),
    getAccount: guarded(account),
    switchWorkspace: guarded(() => ({})),
    foundWorkspace: guarded(() => ((server.hasWorkspace = true), { member: { workspace_id: 'acme' } })),
    listMembers: guarded((call) => ({ items: [account(call).member] })),
    addNote: guarded(({ body }) => {
      if (server.noteRefusal) throw new Refusal(server.noteRefusal);
      server.notes.push(body.body);
      return body;
    }),
  });
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  await startSession();
  await enterSession({ server: SERVER, chosen: true }, null);
  useSession.setState({ expired: false });
});

afterAll(() => enterSession({ server: SERVER, chosen: true }, null));
