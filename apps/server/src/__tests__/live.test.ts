import type { LiveEventPayload } from '@hiredeck/contract';
import { io, type Socket } from 'socket.io-client';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { newCandidate, newJob, startTestServer, type Person, type TestServer } from './testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const next = (socket: Socket, event: string) => new Promise((resolve) => socket.once(event, resolve));

function open(token: string) {
  const socket = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  return socket;
}

async function listenAs(person: Person) {
  const socket = open(person.token);
  const candidateIds = new Set<string>();
  socket.onAny((_, payload: LiveEventPayload) => payload.candidate_ids.forEach((id) => candidateIds.add(id)));
  await next(socket, 'connect');
  return {
    socket,
    /** A socket's events arrive in order, so after one of our own making none is still on its way. */
    async candidatesHeardOf() {
      await Promise.all([
        next(socket, 'member.updated'),
        person.api('changeMyProfile', { body: { name: 'Al' } }),
      ]);
      return [...candidateIds];
    },
  };
}

it('refuses a socket without a session', async () => {
  expect(await next(open('unknown'), 'connect_error')).toMatchObject({ message: 'unauthorized' });
});

it('announces a candidate only to those who may see them', async () => {
  const admin = await server.newAdmin();
  const [onJob, offJob] = [await server.newMember(admin), await server.newMember(admin, 'Cy')];
  const job = await newJob(admin, { manager_ids: [onJob.member.id] });
  const listeners = await Promise.all([admin, onJob, offJob, await server.newAdmin('Olu')].map(listenAs));
  const { id } = await newCandidate(admin, job, { cv_text: 'Python' });
  await admin.api('addNote', { body: { candidate_id: id, body: 'Call her' } });
  await server.settle();
  const heard = [];
  for (const listener of listeners) heard.push(await listener.candidatesHeardOf());
  expect(heard).toEqual([[id], [id], [], []]);
});

it('drops the socket of someone taken off a job, or signed out', async () => {
  const admin = await server.newAdmin();
  const bo = await server.newMember(admin);
  const job = await newJob(admin, { manager_ids: [bo.member.id] });
  const losses = [
    () => admin.api('changeJob', { params: job, body: { manager_ids: [] } }),
    () => bo.api('signOut'),
  ];
  for (const loseAccess of losses) {
    const { socket } = await listenAs(bo);
    const [reason] = await Promise.all([next(socket, 'disconnect'), loseAccess()]);
    expect(reason).toBe('io server disconnect');
  }
});
