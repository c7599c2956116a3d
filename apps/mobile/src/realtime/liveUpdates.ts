import type { LiveEventName, PushPayload, ServerSocketEvents, SocketCredentials } from '@hiredeck/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { refresh } from '@/api/refresh';
import { ROOTS_BY_EVENT } from './liveRoots';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

const pushListeners = new Set<(push: PushPayload) => void>();

/** Hears pushes for as long as the app runs, across reconnections. Returns what stops it. */
export function onPush(listener: (push: PushPayload) => void): () => void {
  pushListeners.add(listener);
  return () => void pushListeners.delete(listener);
}

/** Keeps the queries fresh over a socket. Returns what closes it. */
export function openLiveUpdates(serverUrl: string, credentials: SocketCredentials): () => void {
  const socket: Socket<ServerSocketEvents> = io(serverUrl, {
    transports: ['websocket'],
    auth: { ...credentials },
    forceNew: true,
    reconnectionDelay: FIRST_RETRY_MS,
    reconnectionDelayMax: LONGEST_RETRY_MS,
  });
  let retryMs = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a lost connection itself, but not one that the server ended or refused.
  function retryIfTurnedAway(): void {
    if (socket.active) return;
    // The server does this when access changes. Reading the account finds out how.
    refresh(['account']);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), retryMs);
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  function skipBackoff(worthTrying: boolean): void {
    if (!worthTrying || socket.connected) return;
    socket.off('disconnect', retryIfTurnedAway).disconnect().on('disconnect', retryIfTurnedAway).connect();
  }

  socket.on('connect', () => {
    retryMs = FIRST_RETRY_MS;
    // Also the first time: a change between the first reads and this moment raised no event here.
    refresh();
  });
  socket.on('disconnect', retryIfTurnedAway);
  socket.on('connect_error', retryIfTurnedAway);
  socket.on('push', (push) => pushListeners.forEach((listener) => listener(push)));
  for (const event of Object.keys(ROOTS_BY_EVENT) as LiveEventName[]) {
    socket.on(event, () => refresh(ROOTS_BY_EVENT[event]));
  }
  const subscriptions = [onlineManager.subscribe(skipBackoff), focusManager.subscribe(skipBackoff)];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(retryTimer);
    socket.off().disconnect();
  };
}
