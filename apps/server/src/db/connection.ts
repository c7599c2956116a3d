import pg from 'pg';

export interface DatabaseConnection {
  pool: pg.Pool;
  kind: 'embedded' | 'postgres';
  close(): Promise<void>;
}

/** A pool that outlives its connections: a broken one is reported and dropped, and the next query reconnects. */
export function createPool(config: pg.PoolConfig, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool(config);
  // The pool listens only to idle connections, and an unheard error on a busy one would end the process.
  pool.on('connect', (client) => client.on('error', onError));
  // These repeat the errors of idle connections, which are reported above.
  pool.on('error', () => undefined);
  return pool;
}
