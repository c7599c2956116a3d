import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { closeAdapters, createAdapters, type Adapters } from './adapters/create';
import { databaseOn, errorCodeOf } from './db/database';
import { openInstallation } from './db/installation';
import { openDatabase } from './db/open';
import { modules } from './modules';
import { Background } from './platform/background';
import { SECOND, systemClock, type Clock } from './platform/clock';
import type { Config } from './platform/config';
import { createHttpApp } from './platform/http/app';
import { forgetOldReplies } from './platform/http/idempotency';
import { Live } from './platform/live';
import { createLog } from './platform/log';
import type { Runtime } from './platform/runtime';
import { StartupProblem } from './platform/startupProblem';

const SHUTDOWN_GRACE = 3 * SECOND;

export interface RunningServer {
  runtime: Runtime;
  /** Where it listens on this machine. */
  url: string;
  stop: () => Promise<void>;
}

export interface Replacements {
  clock?: Clock;
  log?: Logger;
  adapters?: Partial<Adapters>;
}

export async function startServer(config: Config, replacements: Replacements = {}): Promise<RunningServer> {
  const stops: (() => unknown)[] = [];
  const stop = async (): Promise<void> => {
    for (const stopOne of stops.splice(0).reverse()) await stopOne();
  };
  try {
    const log = replacements.log ?? createLog(config.logLevel);
    const { pool, close } = await openDatabase({
      url: config.databaseUrl,
      dataDir: config.dataDir,
      onError: (err) => log.error({ err }, 'database'),
    });
    stops.push(close);
    const db = databaseOn(pool);
    const { secret } = await openInstallation(db, config.mode);
    const adapters = { ...createAdapters(config), ...replacements.adapters };
    stops.push(() => closeAdapters(adapters));

    const jobs = modules.flatMap((module) => module.jobs ?? []);
    const sweeps = [forgetOldReplies, ...modules.flatMap((module) => module.sweeps ?? [])];
    let url = '';
    const runtime: Runtime = {
      config,
      clock: replacements.clock ?? systemClock,
      log,
      pool,
      db,
      adapters,
      background: new Background(pool, log, jobs, sweeps),
      live: new Live(),
      listeners: modules.flatMap((module) => module.listeners ?? []),
      secret,
      address: () => config.publicUrl ?? url,
    };

    const app = await createHttpApp(runtime, modules);
    runtime.live.attach(app.server, runtime);
    stops.push(() => runtime.live.close());
    await runtime.background.start(runtime);
    stops.push(() => runtime.background.stop());
    url = await listen(app, config);
    stops.push(async () => {
      runtime.live.endConnections();
      // Requests under way get a moment to finish; a client that only keeps its connection open does not.
      const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE);
      await app.close();
      clearTimeout(cutOff);
    });
    return { runtime, url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

const LISTEN_PROBLEMS: Record<string, (config: Config) => string> = {
  EADDRINUSE: ({ port }) => `Port ${port} is already in use. Stop what uses it, or set PORT to another.`,
  EACCES: ({ port }) => `This user may not listen on port ${port}. Set PORT to 1024 or above.`,
  EADDRNOTAVAIL: ({ host }) => `HOST is ${host}, which is not an address of this machine.`,
  ENOTFOUND: ({ host }) => `HOST is ${host}, which is not an address of this machine.`,
};

async function listen(app: FastifyInstance, config: Config): Promise<string> {
  try {
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    const problem = LISTEN_PROBLEMS[errorCodeOf(error) ?? ''];
    throw problem ? new StartupProblem(problem(config)) : error;
  }
  const { address, port } = app.server.address() as AddressInfo;
  return `http://${address === '::1' ? '[::1]' : '127.0.0.1'}:${port}`;
}
