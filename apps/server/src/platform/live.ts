import type { Server as HttpServer } from 'node:http';
import {
  HEADERS,
  type LiveEventName,
  type LiveSubject,
  type PushPayload,
  type ServerSocketEvents,
} from '@hiredeck/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server, type Socket } from 'socket.io';
import { z } from 'zod';
import { authenticate, bearerToken } from './authenticate';
import type { Transaction, Writing } from './context';
import type { Subject } from './events';
import { Refusal } from './refusal';
import type { Runtime } from './runtime';

const rooms = {
  workspace: (id: string): string => `workspace:${id}`,
  admins: (workspaceId: string): string => `admins:${workspaceId}`,
  job: (id: string): string => `job:${id}`,
  member: (id: string): string => `member:${id}`,
  session: (id: string): string => `session:${id}`,
};

const MOST_IDS_NAMED = 100;

interface Announcement {
  event: LiveEventName;
  rooms: string[];
  ids: Set<string>;
  candidateIds: Set<string>;
}

/** A transaction's socket events, merged by event and audience, and sent once it commits. */
export class Announcements {
  readonly merged = new Map<string, Announcement>();

  add(event: LiveEventName, audience: string[], id: string, candidateId?: string | null): void {
    const key = [event, ...audience].join();
    const entry = this.merged.get(key) ?? { event, rooms: audience, ids: new Set(), candidateIds: new Set() };
    this.merged.set(key, entry);
    entry.ids.add(id);
    if (candidateId) entry.candidateIds.add(candidateId);
  }
}

/** Tells open apps of a change that leaves no history. `raise` does this for those that do. */
export function announce(ctx: Writing, kind: LiveSubject, subjects: Subject[]): void {
  const workspaceId = ctx.workspace.id;
  for (const { id, job_id, candidate_id } of subjects) {
    const jobId = kind === 'job' ? id : job_id;
    const audience = jobId ? [rooms.admins(workspaceId), rooms.job(jobId)] : [rooms.workspace(workspaceId)];
    ctx.announcements.add(`${kind}.updated`, audience, id, kind === 'candidate' ? id : candidate_id);
  }
}

/** Drops the sockets of those whose access changed. Apps that are still let in reconnect and refetch. */
export function dropSockets(tx: Transaction, kind: 'member' | 'session' | 'workspace', ids: string[]): void {
  if (ids.length > 0) tx.afterCommit(() => tx.runtime.live.disconnect(ids.map(rooms[kind])));
}

const credentials = z.object({ token: z.string().optional(), workspace_id: z.string().optional() }).catch({});

export class Live {
  private readonly io = new Server<Record<string, never>, ServerSocketEvents>({
    serveClient: false,
    maxHttpBufferSize: 10_000,
    cors: { origin: '*' },
  });

  attach(server: HttpServer, runtime: Runtime): void {
    if (runtime.config.databaseUrl) {
      const errorHandler = (err: Error): void => runtime.log.warn({ err }, 'socket adapter');
      this.io.adapter(createAdapter(runtime.pool, { errorHandler }));
    }
    this.io.use((socket, next) => {
      joinRooms(runtime, socket).then(
        () => next(),
        (error: unknown) => next(new Error(error instanceof Refusal ? error.body.code : 'unavailable')),
      );
    });
    this.io.attach(server);
  }

  announce({ merged }: Announcements): void {
    const named = (ids: Set<string>): string[] => (ids.size > MOST_IDS_NAMED ? [] : [...ids]);
    for (const { event, rooms: audience, ids, candidateIds } of merged.values()) {
      this.io.to(audience).emit(event, { ids: named(ids), candidate_ids: named(candidateIds) });
    }
  }

  push(memberId: string, payload: PushPayload): void {
    this.io.to(rooms.member(memberId)).emit('push', payload);
  }

  disconnect(audience: string[]): void {
    this.io.in(audience).disconnectSockets(true);
  }

  /** Ends this process's connections as a network fault would, so that apps reconnect by themselves. */
  endConnections(): void {
    this.io.engine.close();
  }

  async close(): Promise<void> {
    await this.io.of('/').adapter.close();
  }
}

async function joinRooms(runtime: Runtime, socket: Socket): Promise<void> {
  const { auth, headers } = socket.handshake;
  const given = credentials.parse(auth);
  const { session, scope } = await authenticate(runtime, {
    token: given.token ?? bearerToken(headers.authorization),
    workspaceId: given.workspace_id ?? headers[HEADERS.workspace]?.toString(),
  });
  if (!scope) throw new Refusal(403, { code: 'not_a_member', message: 'Join a workspace first.' });
  const { workspace, member, jobIds } = scope;
  await socket.join([
    rooms.session(session.id),
    rooms.workspace(workspace.id),
    rooms.member(member.id),
    ...(jobIds ? jobIds.map(rooms.job) : [rooms.admins(workspace.id)]),
  ]);
}
