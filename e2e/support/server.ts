import { createEmbeddedTestDatabase } from '../../apps/server/src/db/__tests__/testDatabase';
import { SERVER_ENTRY } from '../../scripts/lib/builds';
import { isolatedEnvironment, spawnServer } from '../../scripts/lib/serverProcess';

export interface LocalServer {
  url: string;
  /** Stops it and starts it again on the same port and data, running `meanwhile` while it is down. */
  restart(meanwhile?: () => Promise<unknown>): Promise<void>;
  close(): Promise<void>;
}

/** The built server in local mode, on a free port and a temporary folder. */
export async function startLocalServer(settings: NodeJS.ProcessEnv = {}): Promise<LocalServer> {
  const { dataDir, drop } = await createEmbeddedTestDatabase();
  const env = { ...isolatedEnvironment(dataDir), ...settings };
  let running = await spawnServer(SERVER_ENTRY, env);
  const { url } = running;

  return {
    url,
    async restart(meanwhile) {
      await running.stop();
      try {
        await meanwhile?.();
      } finally {
        running = await spawnServer(SERVER_ENTRY, { ...env, PORT: new URL(url).port });
      }
    },
    async close() {
      await running.stop('SIGKILL');
      await drop();
    },
  };
}
