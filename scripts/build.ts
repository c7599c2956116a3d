// Builds what is stale: the server, and the web app unless the argument is `server`.
import { buildServer, buildWebApp } from './lib/builds';
import { fail } from './lib/commands';

async function main(): Promise<void> {
  await buildServer();
  if (process.argv[2] !== 'server') await buildWebApp();
}

await main().catch(fail);
