import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { build } from 'esbuild';
import { buildIfStale, filesIn } from './buildIfStale';
import { APP_FOLDER, exportApp, ROOT } from './commands';

const SERVER_FOLDER = path.join(ROOT, 'apps/server');
export const SERVER_ENTRY = path.join(SERVER_FOLDER, 'dist/bin/hiredeck.mjs');

const within = (folder: string, names: string[]): string[] => names.map((name) => path.join(folder, name));
const COMMON_INPUTS = within(ROOT, ['package-lock.json', 'scripts/lib/builds.ts', 'packages/contract/src']);

export function buildServer(): Promise<void> {
  return buildIfStale({
    label: 'the server',
    inputs: [...COMMON_INPUTS, ...within(ROOT, ['tsconfig.json', 'apps/server/src', 'packages/fit/src'])],
    output: path.join(SERVER_FOLDER, 'dist'),
    make: bundleServer,
  });
}

export function buildWebApp(): Promise<void> {
  const sources = ['app', 'src', 'assets', 'public', 'app.json', 'app.config.js', 'app.config.ts'];
  const settings = ['babel.config.js', 'metro.config.js', 'tsconfig.json'];
  return buildIfStale({
    label: 'the web app (a few minutes the first time)',
    inputs: [
      ...COMMON_INPUTS,
      path.join(ROOT, 'packages/fit/src'),
      ...within(APP_FOLDER, [...sources, ...settings]),
    ],
    output: path.join(APP_FOLDER, 'dist'),
    async make(folder) {
      await exportApp(['--platform', 'web', '--output-dir', folder]);
      await Promise.all(
        filesIn(folder)
          .filter((file) => /\.(js|css|html|json|svg|ttf)$/.test(file))
          .map(precompress),
      );
    },
  });
}

/** Every output is one folder deep, which `platform/paths.ts` relies on. */
async function bundleServer(folder: string): Promise<void> {
  const manifest = await fs.readFile(path.join(ROOT, 'package.json'), 'utf8');
  const { dependencies } = JSON.parse(manifest) as { dependencies: Record<string, string> };
  const workers = filesIn(path.join(SERVER_FOLDER, 'src/workers'))
    .filter((file) => file.endsWith('.worker.ts'))
    .map((file) => ({ in: file, out: `workers/${path.basename(file, '.worker.ts')}` }));

  await build({
    absWorkingDir: ROOT,
    entryPoints: [{ in: path.join(SERVER_FOLDER, 'src/main.ts'), out: 'bin/hiredeck' }, ...workers],
    outdir: folder,
    outExtension: { '.js': '.mjs' },
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: { js: '#!/usr/bin/env node' },
    logLevel: 'warning',
  });
}

/** The server sends these in place of the file, to browsers that accept them. */
async function precompress(file: string): Promise<void> {
  const content = await fs.readFile(file);
  // The top quality, 11, takes many times as long on every build.
  const brotli = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };
  await fs.writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(content, brotli));
  await fs.writeFile(`${file}.gz`, await promisify(zlib.gzip)(content, { level: 9 }));
}
