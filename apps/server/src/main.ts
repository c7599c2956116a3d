import { readConfig } from './platform/config';
import { StartupProblem } from './platform/startupProblem';
import { startServer } from './server';

async function serve(): Promise<void> {
  const config = readConfig(process.env);
  const { runtime, stop } = await startServer(config);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void stop().then(() => process.exit(0)));
  }
  console.log(`Hiredeck is ready at ${runtime.address()}/app/ (${config.mode} mode)`);
}

serve().catch((error: unknown) => {
  console.error(error instanceof StartupProblem ? error.message : error);
  process.exit(1);
});
