import { Duplex } from 'node:stream';
import type { MessagePort } from 'node:worker_threads';
import type { DatabaseThread } from './thread';

type Done = (error?: Error | null) => void;

/**
 * What the `pg` driver takes for a network socket. It talks to the database thread directly, so there is
 * no port or socket file that another program could open.
 */
export class ThreadSocket extends Duplex {
  #port?: MessagePort;

  constructor(private readonly thread: DatabaseThread) {
    super();
  }

  connect(): void {
    this.thread.connect().then(
      (port) => {
        if (this.destroyed) return port.close();
        this.#port = port;
        port.on('message', (reply: Uint8Array) => this.push(reply));
        port.on('close', () => this.destroy());
        this.emit('connect');
      },
      (error: Error) => this.destroy(error),
    );
  }

  setNoDelay(): void {
    // The driver calls this on every socket. Nothing here delays a write.
  }

  ref(): void {
    this.#port?.ref();
  }

  unref(): void {
    this.#port?.unref();
  }

  override _read(): void {
    // Replies are pushed as they arrive.
  }

  /** The driver corks the messages of one statement, so they cross to the thread together. */
  override _writev(writes: { chunk: Buffer }[], done: Done): void {
    const request = new Uint8Array(Buffer.concat(writes.map(({ chunk }) => chunk)));
    this.#port?.postMessage(request, [request.buffer]);
    done();
  }

  override _final(done: Done): void {
    done();
    this.destroy();
  }

  override _destroy(error: Error | null, done: Done): void {
    this.#port?.close();
    done(error);
  }
}
