// npm runs `prepare` after an install in this checkout, before packing, and when another project installs
// Hiredeck from git. Only the last two need the builds.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const {
  npm_command: command,
  npm_config_local_prefix: project = '.',
  npm_config_global: global,
} = process.env;
const isPacking = command === 'pack' || command === 'publish';
const isForAnotherProject = global === 'true' || realpathSync(project) !== realpathSync('.');

// Progress goes to stderr, because `npm pack` prints the tarball's name on stdout.
if (isPacking || isForAnotherProject) execSync('npm run --silent build', { stdio: ['ignore', 2, 2] });
