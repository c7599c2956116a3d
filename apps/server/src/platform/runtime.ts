import type pg from 'pg';
import type { Logger } from 'pino';
import type { Adapters } from '../adapters/create';
import type { Database } from '../db/database';
import type { Background } from './background';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Listener } from './events';
import type { Live } from './live';

/** What one running server is made of. */
export interface Runtime {
  config: Config;
  clock: Clock;
  log: Logger;
  pool: pg.Pool;
  /** Never used inside a transaction: the embedded database has one connection, so that would hang. */
  db: Database;
  adapters: Adapters;
  background: Background;
  live: Live;
  listeners: Listener[];
  secret: string;
  /** Where candidates and browsers reach this server, without a trailing slash. */
  address: () => string;
}
