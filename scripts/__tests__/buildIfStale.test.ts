import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { buildIfStale } from '../lib/buildIfStale';

function project() {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'hiredeck-build-'));
  onTestFinished(() => fs.rmSync(root, { recursive: true }));
  const at = (name: string) => path.join(root, name);
  fs.mkdirSync(at('src/__tests__'), { recursive: true });
  fs.writeFileSync(at('src/a.ts'), 'one');
  const make = vi.fn(async (folder: string) => fs.cpSync(at('src'), folder, { recursive: true }));
  return {
    at,
    make,
    build: () => buildIfStale({ label: 'a probe', inputs: [at('src')], output: at('dist'), make }),
  };
}

it('builds again only when a source changes or is renamed', async () => {
  const { at, make, build } = project();
  await build();
  fs.writeFileSync(at('src/a.ts'), 'one');
  fs.writeFileSync(at('src/__tests__/a.test.ts'), 'a test');
  await build();
  expect(make).toHaveBeenCalledTimes(1);

  fs.writeFileSync(at('src/a.ts'), 'two');
  await build();
  fs.renameSync(at('src/a.ts'), at('src/b.ts'));
  await build();
  expect(make).toHaveBeenCalledTimes(3);
  expect(fs.existsSync(at('dist/a.ts'))).toBe(false);
});

it('keeps the last good build when one fails, and tries again next time', async () => {
  const { at, make, build } = project();
  await build();
  fs.writeFileSync(at('src/a.ts'), 'two');
  make.mockRejectedValueOnce(new Error('broken'));

  await expect(build()).rejects.toThrow('broken');
  expect(fs.readFileSync(at('dist/a.ts'), 'utf8')).toBe('one');
  await build();
  expect(fs.readFileSync(at('dist/a.ts'), 'utf8')).toBe('two');
});
