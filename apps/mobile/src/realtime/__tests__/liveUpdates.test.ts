import { QueryObserver } from '@tanstack/react-query';
import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { LIVE_ROOTS, queryClient } from '@/api/queryClient';
import { ROOTS_BY_EVENT } from '../liveRoots';
import { onPush, openLiveUpdates } from '../liveUpdates';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

const makeSocket = () =>
  Object.assign(new EventEmitter(), { active: true, connect: jest.fn(), off: () => ({ disconnect() {} }) });
let socket: ReturnType<typeof makeSocket>;
let close: () => void;

async function showQuery(root: string) {
  const queryFn = jest.fn(async () => null);
  new QueryObserver(queryClient, { queryKey: [root], queryFn }).subscribe(() => undefined);
  await jest.advanceTimersByTimeAsync(1);
  return queryFn.mockClear();
}

beforeEach(() => {
  socket = makeSocket();
  jest.mocked(io).mockReturnValue(socket as never);
  close = openLiveUpdates('https://team.example', { token: 'secret', workspace_id: 'acme' });
});

afterEach(async () => {
  close();
  queryClient.clear();
  await jest.advanceTimersByTimeAsync(10_000);
});

test('every root is refreshed by an event of its own', () => {
  const { 'workspace.updated': _everything, ...rest } = ROOTS_BY_EVENT;
  expect(new Set(Object.values(rest).flat())).toEqual(new Set(LIVE_ROOTS));
});

test('the first event refetches at once, and a burst of 1,000 a handful of times, ending after the last', async () => {
  const [candidates, templates] = [await showQuery('candidates'), await showQuery('templates')];
  socket.emit('candidate.updated');
  expect(candidates).toHaveBeenCalledTimes(1);
  for (let event = 1; event < 1000; event++) {
    await jest.advanceTimersByTimeAsync(5);
    socket.emit('candidate.updated');
  }
  expect(candidates).toHaveBeenCalledTimes(5);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(candidates).toHaveBeenCalledTimes(6);
  expect(templates).not.toHaveBeenCalled();
});

test('after the server ends the socket, it reconnects with backoff and refetches', async () => {
  const jobs = await showQuery('jobs');
  socket.active = false;
  socket.emit('disconnect', 'io server disconnect');
  await jest.advanceTimersByTimeAsync(500);
  socket.emit('connect_error');
  await jest.advanceTimersByTimeAsync(999);
  expect(socket.connect).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(socket.connect).toHaveBeenCalledTimes(2);
  socket.emit('connect');
  expect(jobs).toHaveBeenCalledTimes(1);
});

test('pushes reach a listener until it stops', () => {
  const listener = jest.fn();
  const stop = onPush(listener);
  socket.emit('push', { title: 'First' });
  stop();
  socket.emit('push', { title: 'Second' });
  expect(listener.mock.calls).toEqual([[{ title: 'First' }]]);
});
