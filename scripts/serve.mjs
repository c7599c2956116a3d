// Builds the named parts if they are stale, then becomes the server, so that signals reach it directly.
import { spawnSync } from 'node:child_process';

const build = ['--import', 'tsx', 'scripts/build.ts', ...process.argv.splice(2)];
const { status } = spawnSync(process.execPath, build, { stdio: 'inherit' });
if (status !== 0) process.exit(status ?? 1);

// Stopping npm may end only the shell in between, which would leave the server running unseen.
const parent = process.ppid;
const watch = setInterval(() => {
  if (process.ppid === parent) return;
  clearInterval(watch);
  process.kill(process.pid, 'SIGTERM');
}, 200).unref();

await import('../apps/server/dist/bin/hiredeck.mjs');
