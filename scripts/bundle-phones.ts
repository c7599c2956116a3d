// Exports the iOS and Android bundles, which catches imports that only the web accepts.
import { exportApp, fail } from './lib/commands';

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

await exportApp([
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  '.expo/phones',
  ...bytecode,
]).catch(fail);
