import { fork, type ChildProcess } from 'node:child_process';
import pLimit from 'p-limit';
import { workerUrl } from '../../platform/paths';
import { unreadable, type CvReading, type ReadingRequest } from './reading';

export interface PoolLimits {
  processes: number;
  /** For one file, not counting its wait in the queue. */
  timeMs: number;
  memoryBytes: number;
  idleMs: number;
}

export interface ReaderPool {
  run(request: ReadingRequest): Promise<CvReading>;
  close(): Promise<void>;
}

/**
 * Readers are processes and not threads, because only a process can be held to a memory limit that covers buffers,
 * and a crash in an image decoder must not take the server with it.
 */
export function createReaderPool(limits: PoolLimits): ReaderPool {
  const inTurn = pLimit(limits.processes);
  const alive = new Set<ChildProcess>();
  const idle = new Map<ChildProcess, NodeJS.Timeout>();
  let closed = false;

  function assertOpen(): void {
    if (closed) throw new Error('The CV reader is closed.');
  }

  function leaveIdle(reader: ChildProcess): void {
    clearTimeout(idle.get(reader));
    idle.delete(reader);
  }

  function stop(reader: ChildProcess): void {
    leaveIdle(reader);
    alive.delete(reader);
    reader.kill('SIGKILL');
  }

  async function acquire(): Promise<ChildProcess> {
    const [rested] = idle.keys();
    if (rested) {
      leaveIdle(rested);
      return rested;
    }
    // Parsers print parts of the file in their warnings, so their output stays out of the log.
    const reader = fork(workerUrl('cv'), [String(limits.memoryBytes)], {
      serialization: 'advanced',
      execArgv: [],
      stdio: 'ignore',
    });
    alive.add(reader);
    reader.on('exit', () => stop(reader)).on('error', () => stop(reader));
    if (!(await nextMessage(reader))) throw new Error('The CV reader could not start.');
    return reader;
  }

  async function read(request: ReadingRequest): Promise<CvReading> {
    assertOpen();
    const reader = await acquire();
    let late = false;
    const deadline = setTimeout(() => {
      late = true;
      stop(reader);
    }, limits.timeMs);
    reader.send(request);
    const reading = await nextMessage<CvReading>(reader);
    clearTimeout(deadline);
    assertOpen();
    // A service manager stops a server by sending SIGTERM to all its processes, which says nothing about the file.
    if (reader.signalCode === 'SIGTERM') throw new Error('The CV reader was stopped.');
    if (alive.has(reader)) idle.set(reader, setTimeout(stop, limits.idleMs, reader));
    return reading ?? unreadable(late ? 'tooSlow' : 'tooComplex');
  }

  return {
    run: (request) => inTurn(read, request),
    async close() {
      closed = true;
      const ending = [...alive].map(nextMessage);
      alive.forEach(stop);
      await Promise.all(ending);
    },
  };
}

/** Null when the process ends first. */
function nextMessage<T>(reader: ChildProcess): Promise<T | null> {
  return new Promise((resolve) => {
    const settle = (message: T | null): void => {
      reader.off('message', settle).off('exit', ended).off('error', ended);
      resolve(message);
    };
    const ended = (): void => settle(null);
    reader.on('message', settle).on('exit', ended).on('error', ended);
  });
}
